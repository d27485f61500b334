import { translations } from './translations';

export const privacy = translations({
  ja: {
    title: 'アカウントの削除',
    guestLead: 'アカウントとデータの削除は、このページからお申し込みいただけます。アプリは必要ありません。',
    signInToGoOn: 'ログインして手続きする',
    submit: 'アカウントを削除する',
    toHome: 'ホームへ',
    download: 'すべてのデータをダウンロード',
    data: {
      held: {
        title: '暗号化して保管します',
        detail:
          'お名前・住所・電話番号・メールアドレス・年収・家族構成・控除上限額は、お客様ごとの鍵で暗号化して保管します。通信もすべて暗号化されます。',
      },
      seen: {
        title: '年収や家族構成は、担当者にも見えません',
        detail:
          'お名前と住所は、返礼品と受領証明書をお届けするために、担当者・寄付先の自治体・発送事業者にお渡しします。担当者の閲覧は記録されます。レビューはニックネームとともに公開されます。',
      },
      card: {
        title: 'カード番号とマイナンバーは保管しません',
        detail: 'カード情報はお支払いのときにだけ使います。マイナンバーはお伺いしません。',
      },
      tracking: {
        title: '追跡はしません',
        detail: '広告やアクセス解析のために、外部へ情報を送ることはありません。',
      },
      kept: {
        title: 'いつでも削除できます',
        detail:
          'データはアカウントがある間だけ保管します。削除のお申し込みから30日以内に、バックアップを含めて消去します。',
      },
    },
    schedule: {
      day: '{{days}}日後',
      lock: 'すぐに利用を停止します',
      lockDetail: 'すべての端末からログアウトし、通知を止め、レビューを非公開にします。',
      undo: '{{days}}日間は取り消せます',
      undoDetail: '{{undoUntil}}まで、メールのリンクから取り消せます。',
      erase: '{{undoUntil}}にデータを消去します',
      eraseDetail: 'お届け前の返礼品がある場合は到着を待ち、遅くとも{{eraseBy}}に消去します。',
    },
    terms: {
      title: '消去されるもの・残るもの',
      erased: '消去されるもの',
      erasedDetail:
        '会員情報、お届け先、寄付と配送の履歴、シミュレーションと控除の記録、他サイトでの寄付、レビュー、お気に入り、ポイント、お知らせ',
      kept: '匿名で残るもの',
      keptDetail:
        '自治体が受領証明書を確認できるよう、寄付の受付番号・自治体・返礼品・数量・金額・日付・状態だけを、お客様と結びつかない形で残します。手続き中の返金は、完了まで続けます。',
    },
    before: {
      title: '削除の前に',
      taxSteps: '控除の手続きが{{count}}件残っています',
      taxStepsDetail: '削除すると、期限のお知らせは届きません。手続きをしないと控除を受けられません。',
      seeTaxSteps: '手続きを確認する',
      points: '{{points}}ポイントは失効します。',
      unpaid: 'お支払い前の寄付{{count}}件はキャンセルされます。',
      download: '寄付の履歴は確定申告で必要になることがあります。削除の前に保存しておくと安心です。',
    },
    gifts: {
      title: '届かないおそれのある返礼品',
      lead: '{{eraseBy}}までに届かない可能性があります。この日に住所を消去すると、それ以降は発送できません。',
      expected: 'お届け予定 {{day}}まで',
      noDate: 'お届け時期は未定です',
      cancel: 'キャンセルして返金',
      give_up: '届かなくても寄付を続ける',
      by_request: '発送の手配中です。キャンセルは担当者が確認し、間に合わない場合は返金されません。',
      impossible: '発送が始まっているため、キャンセルはできません。',
      choose: 'この返礼品の扱いを選んでください。',
      chooseAll: '届かないおそれのある返礼品について、それぞれ扱いを選んでください。',
    },
    confirm: {
      title: 'ご本人の確認',
      password: 'パスワード',
      question: 'アカウントを削除しますか？',
      detail: 'すべての端末からすぐにログアウトされます。',
      refunds: '寄付{{count}}件をキャンセルします。削除を取り消しても、この寄付は元に戻りません。',
      go: '削除する',
    },
    requested: {
      title: '削除のお申し込みを受け付けました',
      detail: 'アカウントの利用を停止しました。消去の日付と取り消し用のリンクをメールでお送りします。',
    },
    undo: {
      title: '削除の取り消し',
      question: 'アカウントの削除を取り消しますか？',
      detail:
        '寄付の履歴、ポイント、レビューは、これまでどおりお使いいただけます。キャンセル済みの寄付は元に戻りません。',
      submit: '削除を取り消す',
      done: '削除を取り消しました',
      doneDetail:
        'もう一度ログインしてください。削除に心当たりがない場合は、ログイン画面からパスワードを再設定してください。',
      noToken: 'メールに記載されたリンクを、もう一度開いてください。',
    },
  },
  en: {
    title: 'Delete account',
    guestLead: 'You can ask here for your account and data to be deleted. You do not need the app.',
    signInToGoOn: 'Sign in to continue',
    submit: 'Delete my account',
    toHome: 'Go to Home',
    download: 'Download all my data',
    data: {
      held: {
        title: 'It is stored encrypted',
        detail:
          'Your name, addresses, phone, email, salary, family and limit are encrypted with a key of your own. They are encrypted on the way to us, too.',
      },
      seen: {
        title: 'Our staff cannot see your salary or family',
        detail:
          'Your name and address go to our staff, the municipality and the gift’s supplier, so that your gift and receipt reach you. Each look by staff is recorded. Reviews are public, with your display name.',
      },
      card: {
        title: 'No card numbers, no My Number',
        detail: 'Card details are used for the payment and never stored. We never ask for your My Number.',
      },
      tracking: {
        title: 'No tracking',
        detail: 'The app sends nothing to advertisers or analytics services.',
      },
      kept: {
        title: 'Delete it whenever you like',
        detail:
          'We keep it while you have an account. Within 30 days of your request it is gone, backups included.',
      },
    },
    schedule: {
      day: 'day {{days}}',
      lock: 'Your account is locked at once',
      lockDetail: 'Every device is signed out, pushes stop and your reviews are hidden.',
      undo: 'You have {{days}} days to undo it',
      undoDetail: 'The link in our mail works until {{undoUntil}}.',
      erase: 'Your data is erased on {{undoUntil}}',
      eraseDetail: 'If a gift is on its way we wait for it, until {{eraseBy}} at the latest.',
    },
    terms: {
      title: 'What goes and what stays',
      erased: 'Erased',
      erasedDetail:
        'Your profile, addresses, donation and delivery history, simulations, deduction records, donations made elsewhere, reviews, favourites, points and notifications.',
      kept: 'Kept, with no link to you',
      keptDetail:
        'Each donation’s receipt number, municipality, gift, quantity, amount, date and state, so that municipalities can account for tax receipts. A refund in progress is still completed.',
    },
    before: {
      title: 'Before you go',
      taxSteps_one: '1 deduction step is still open',
      taxSteps: '{{count}} deduction steps are still open',
      taxStepsDetail:
        'We will no longer remind you of the deadline. Without these steps you get no deduction.',
      seeTaxSteps: 'See the steps',
      points: 'Your {{points}} points will lapse.',
      unpaid_one: '1 unpaid donation will be cancelled.',
      unpaid: '{{count}} unpaid donations will be cancelled.',
      download: 'You may need your donation history for a tax return, so keep a copy first.',
    },
    gifts: {
      title: 'Gifts that may not arrive',
      lead: 'These may not reach you by {{eraseBy}}. Your address is erased that day, and nothing can be sent afterwards.',
      expected: 'Expected by {{day}}',
      noDate: 'No date yet',
      cancel: 'Cancel and refund',
      give_up: 'Give up the gift',
      by_request:
        'The supplier has the order. Our staff will try to stop it; if they are too late, there is no refund.',
      impossible: 'Shipping has begun, so it cannot be cancelled.',
      choose: 'Choose what to do with this gift.',
      chooseAll: 'Choose what to do with each gift that may not arrive.',
    },
    confirm: {
      title: 'Confirm that it is you',
      password: 'Password',
      question: 'Delete your account?',
      detail: 'Every device will be signed out at once.',
      refunds_one: '1 donation will be cancelled. Undoing the deletion will not bring it back.',
      refunds: '{{count}} donations will be cancelled. Undoing the deletion will not bring them back.',
      go: 'Delete',
    },
    requested: {
      title: 'Your account will be deleted',
      detail: 'It is now locked. We are mailing you the date, and a link to undo this.',
    },
    undo: {
      title: 'Undo deletion',
      question: 'Keep your account?',
      detail:
        'Your donations, points and reviews will be as you left them. Donations that were cancelled stay cancelled.',
      submit: 'Keep my account',
      done: 'Your account will not be deleted',
      doneDetail:
        'Sign in again to carry on. If you did not ask for the deletion, reset your password from the sign-in screen.',
      noToken: 'Please open the link in our mail again.',
    },
  },
});
