import { translations } from '../translations';

export const checklist = translations({
  ja: {
    checklist: {
      title: '控除の手続き',
      list: 'チェックリスト',
      showMore: 'もっと見る（ほか{{count}}件）',
      progress: '手続きの進み具合',
      done: '{{total}}件中 {{done}}件 完了',
      finished: 'すべて完了',
      print: '寄付一覧を印刷・PDF保存',
      offline: 'オフラインの間のチェックは端末に保存され、接続が戻ると送信されます。',
      unsent: '{{count}}件の変更を端末に保存しています。接続が戻ると自動で送信されます。',
      about: {
        one_stop:
          '申請は寄付1件ごとに必要です。書類は自治体へ直接お送りください。このアプリでマイナンバーをお預かりすることはありません。',
        tax_return: 'ワンストップ特例を申請済みの寄付も含めて、この年の寄付はすべて申告してください。',
      },
    },
    deadline: {
      one_stop: 'ワンストップ特例の期限（必着）',
      tax_return: '確定申告の期限',
      daysLeft: 'あと{{count}}日',
      today: '本日まで',
      passed: '期限を過ぎています',
    },
    route: {
      title: '手続きの方法',
      one_stop: {
        name: 'ワンストップ特例',
        rule: '寄付先が{{max}}自治体以内で、確定申告をしない方',
      },
      tax_return: {
        name: '確定申告',
        rule: '寄付先が{{more}}自治体以上の方、医療費控除などで申告する方',
      },
      changed: '切り替えました。チェックした内容は残っています',
      switched: '確定申告に切り替わりました',
      switchedWhy: '寄付先が6自治体以上になったため、ワンストップ特例は使えません。',
      needsReturn: '確定申告が必要です',
      switch: '確定申告に切り替える',
      obstacles: {
        high_salary: '給与年収が2,000万円を超える方は、ワンストップ特例を使えません。',
        medical_costs: '医療費控除を申告すると、ワンストップ特例の申請は無効になります。',
        forms_late: '1月10日までに送っていない書類があります。確定申告をすれば控除を受けられます。',
      },
    },
    tasks: {
      request_form: {
        label: '申請書を用意した',
        how: '自治体に請求するか、自治体のサイトから印刷します',
        requested: '寄付の際に申し込み済みです。自治体から届きます',
      },
      form_sent: {
        label: '申請書を送った',
        how: '送付先：寄付先の自治体（住所は申請書の案内に記載）',
        to: '送付先：{{address}}',
      },
      id_docs_sent: {
        label: '本人確認書類を同封した',
        how: 'マイナンバーカード両面の写し、または番号入りの住民票と運転免許証などの写し',
      },
      receipt_received: {
        label: '寄附金受領証明書が届いた',
        how: '自治体から届きます。申告まで保管してください',
      },
      return_filed: {
        label: '確定申告書を提出した',
        how: 'e-Taxまたは税務署で、寄附金控除を申告します',
      },
      openLink: '自治体の申請ページを開く',
    },
    move: {
      title: '{{year}}年分の申請先に住所変更の届出が必要です',
      text: '{{next}}年1月1日までに引っ越した場合は、ワンストップ特例の申請書を送った次の自治体へ「申請事項変更届出書」を{{deadline}}必着でお送りください。',
    },
  },
  en: {
    checklist: {
      title: 'Deduction',
      list: 'Checklist',
      showMore: 'Show more ({{count}} left)',
      progress: 'Deduction progress',
      done: '{{done}} of {{total}} steps done',
      finished: 'All done',
      print: 'Print a summary',
      offline: 'Ticks made offline are kept on this device, and sent when you reconnect.',
      unsent_one: '1 change is kept on this device, and will be sent when you reconnect.',
      unsent: '{{count}} changes are kept on this device, and will be sent when you reconnect.',
      about: {
        one_stop:
          'Each donation needs its own form, sent straight to the municipality. We never ask for or hold your My Number.',
        tax_return:
          "Put all of the year's donations on the return, even those whose one-stop forms you have sent.",
      },
    },
    deadline: {
      one_stop: 'One-stop forms must arrive by',
      tax_return: 'Tax return due by',
      daysLeft_one: '1 day left',
      daysLeft: '{{count}} days left',
      today: 'Due today',
      passed: 'Past the deadline',
    },
    route: {
      title: 'Route',
      one_stop: {
        name: 'One-stop',
        rule: 'For {{max}} or fewer municipalities, if you file no tax return',
      },
      tax_return: {
        name: 'Tax return',
        rule: 'For {{more}} or more, or if you will file a return for any reason',
      },
      changed: 'Route changed. What you ticked is kept',
      switched: 'Your route has switched to a tax return',
      switchedWhy: 'You have given to six or more municipalities, so one-stop no longer applies.',
      needsReturn: 'You will need a tax return',
      switch: 'Switch to a tax return',
      obstacles: {
        high_salary: 'One-stop is not open to salaries over ¥20,000,000.',
        medical_costs: 'Claiming medical costs needs a return, which voids one-stop.',
        forms_late: 'Some forms were not sent by 10 January. A tax return still gets you the deduction.',
      },
    },
    tasks: {
      request_form: {
        label: 'Got the application form',
        how: 'Ask the municipality, or print it from its website',
        requested: 'You asked for it when donating; the municipality sends it',
      },
      form_sent: {
        label: 'Sent the form',
        how: 'To the municipality, at the address that comes with the form',
        to: 'To: {{address}}',
      },
      id_docs_sent: {
        label: 'Enclosed ID documents',
        how: 'Copies of both sides of your My Number card, or of a residence record with the number and a photo ID',
      },
      receipt_received: {
        label: 'Received the receipt',
        how: 'The municipality sends it. Keep it for the return',
      },
      return_filed: {
        label: 'Filed the tax return',
        how: 'Claim the donation deduction by e-Tax or at your tax office',
      },
      openLink: "Open the municipality's application page",
    },
    move: {
      title: 'Tell these municipalities of your move ({{year}})',
      text: 'They hold your one-stop form. If you move by 1 January {{next}}, a notice of change (申請事項変更届出書) must reach each by {{deadline}}.',
    },
  },
});
