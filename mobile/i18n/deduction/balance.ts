import { translations } from '../translations';

export const balance = translations({
 "ja": {
  "year": {
   "name": "{{year}}年",
   "previous": "前の年",
   "next": "次の年"
  },
  "home": {
   "hello": "こんにちは",
   "welcome": "ようこそ",
   "name": "{{name}}さん",
   "none": "今年の寄付はまだありません",
   "noneIn": "{{year}}年の寄付はありません",
   "search": "返礼品をさがす",
   "openSteps": "手続きを確認する",
   "lastYearOpen": "{{year}}年分の控除手続きが{{count}}件残っています",
   "lastYearDue": "期限：{{date}}（{{left}}）"
  },
  "invite": {
   "title": "あなたはいくらまで寄付できる？",
   "text": "年収と家族構成から、自己負担2,000円で寄付できる上限額の目安がすぐにわかります。",
   "action": "上限額をシミュレーション"
  },
  "balance": {
   "title": "残りの寄付可能額",
   "pastTitle": "{{year}}年の上限額との差",
   "over": "上限額を超えています。超えた分は控除されません。",
   "here": "このアプリ",
   "elsewhere": "他サイト",
   "left": "残り",
   "excess": "超過",
   "donated": "{{year}}年の寄付合計",
   "limit": "控除上限額（目安）",
   "review": "上限額を見直す",
   "now": "現在の寄付可能額",
   "after": "この寄付のあとの残り",
   "unknownAfter": "控除上限額を保存すると、この寄付のあとの残り枠がわかります。"
  },
  "todos": {
   "title": "やること",
   "tile": "{{label}} {{count}}件",
   "pay": "お支払い待ち",
   "awaitingGift": "お届け待ち",
   "review": "レビュー待ち",
   "deduction": "控除の手続き"
  },
  "cards": {
   "title": "寄付した自治体",
   "count": "寄付先 {{count}}自治体",
   "donations": "寄付 {{count}}件",
   "awaiting": "お届け待ち {{count}}件",
   "steps": "手続き 残り{{count}}件",
   "stepsDone": "手続き済み",
   "elsewhere": "他サイト {{amount}}（ご自身で入力）",
   "showAll": "すべて表示"
  },
  "warnings": {
   "question": "このまま寄付しますか？",
   "goOn": "了承して寄付する",
   "over_limit": {
    "title": "控除上限額を{{excess}}超えます",
    "text": "保存した上限額は{{limit}}です。超えた分は控除されず、自己負担になります。",
    "withOthers": "保存した上限額は{{limit}}で、お支払い手続き中の寄付{{inProgress}}も含めて計算しています。超えた分は控除されず、自己負担になります。"
   },
   "sixth_municipality": {
    "title": "寄付先が6自治体になります",
    "text": "ワンストップ特例が使えなくなり、申請済みのものも含めて{{year}}年の寄付すべてに確定申告が必要になります。"
   },
   "year_ending": {
    "title": "まもなく{{year}}年分の締め切りです",
    "text": "お支払いの完了が日本時間の0時を過ぎると、{{next}}年分の寄付になります。"
   },
   "year_changed": {
    "title": "この寄付は{{year}}年分になります",
    "text": "日本時間で年が変わったため、{{last}}年分の控除の対象にはなりません。"
   }
  },
  "outside": {
   "title": "他サイトでの寄付",
   "short": "登録すると残り枠と手続きに反映されます",
   "why": "上限額と「5自治体まで」の条件は、すべてのサイトの寄付を合計して判定されます。",
   "none": "{{year}}年の登録はありません",
   "total": "他サイトでの寄付合計",
   "entered": "ご自身で入力した寄付",
   "badge": "他サイト・ご自身で入力",
   "add": "寄付を追加",
   "addTitle": "他サイトの寄付を追加",
   "editTitle": "他サイトの寄付を編集",
   "municipality": "寄付先の自治体",
   "chooseMunicipality": "寄付先の自治体を選んでください。",
   "amount": "寄付金額",
   "year": "寄付日（支払いが完了した日）",
   "month": "月",
   "day": "日",
   "dayName": "{{day}}日",
   "note": "メモ",
   "noteHint": "サイト名や返礼品など",
   "remove": "この寄付を削除",
   "removeQuestion": "この寄付の記録と、手続きのチェックを削除しますか？",
   "removed": "削除しました",
   "gone": "この寄付はすでに削除されています"
  }
 },
 "en": {
  "year": {
   "name": "{{year}}",
   "previous": "Previous year",
   "next": "Next year"
  },
  "home": {
   "hello": "Hello",
   "welcome": "Welcome to",
   "name": "{{name}}",
   "none": "No donations this year",
   "noneIn": "No donations in {{year}}",
   "search": "Search gifts",
   "openSteps": "See the steps",
   "lastYearOpen_one": "1 deduction step left for {{year}}",
   "lastYearOpen": "{{count}} deduction steps left for {{year}}",
   "lastYearDue": "Due {{date}} · {{left}}"
  },
  "invite": {
   "title": "How much can you give?",
   "text": "Enter your salary and family to estimate how much you can give while paying only ¥2,000 yourself.",
   "action": "Simulate your limit"
  },
  "balance": {
   "title": "Remaining balance",
   "pastTitle": "Balance for {{year}}",
   "over": "You are over the limit; the excess is not deductible.",
   "here": "Given here",
   "elsewhere": "Elsewhere",
   "left": "Left",
   "excess": "Over",
   "donated": "Donated in {{year}}",
   "limit": "Limit (estimate)",
   "review": "Review your limit",
   "now": "Balance now",
   "after": "Balance after this donation",
   "unknownAfter": "Save your limit to see what this donation would leave of it."
  },
  "todos": {
   "title": "To do",
   "tile": "{{label}}: {{count}}",
   "pay": "To pay",
   "awaitingGift": "Awaiting gift",
   "review": "To review",
   "deduction": "Deduction steps"
  },
  "cards": {
   "title": "Your municipalities",
   "count_one": "1 municipality",
   "count": "{{count}} municipalities",
   "donations_one": "1 donation",
   "donations": "{{count}} donations",
   "awaiting": "{{count}} on the way",
   "steps_one": "1 step left",
   "steps": "{{count}} steps left",
   "stepsDone": "Steps done",
   "elsewhere": "{{amount}} elsewhere, entered by you",
   "showAll": "Show all"
  },
  "warnings": {
   "question": "Go ahead with this donation?",
   "goOn": "Donate anyway",
   "over_limit": {
    "title": "{{excess}} over your limit",
    "text": "Your saved limit is {{limit}}. The excess is not deductible.",
    "withOthers": "Your saved limit is {{limit}}, and this counts {{inProgress}} of other payments in progress. The excess is not deductible."
   },
   "sixth_municipality": {
    "title": "This is your sixth municipality",
    "text": "One-stop will no longer apply. Every donation of {{year}} must then go on a tax return, even those whose forms you have sent."
   },
   "year_ending": {
    "title": "{{year}} is about to end",
    "text": "If the payment completes after midnight in Japan, it counts for {{next}}."
   },
   "year_changed": {
    "title": "This donation counts for {{year}}",
    "text": "The year has turned in Japan, so it cannot be deducted for {{last}}."
   }
  },
  "outside": {
   "title": "Donations elsewhere",
   "short": "Count them in your balance and steps",
   "why": "The limit and the five-municipality rule cover every portal together.",
   "none": "Nothing entered for {{year}}",
   "total": "Given elsewhere",
   "entered": "Entered by you",
   "badge": "Elsewhere, entered by you",
   "add": "Add a donation",
   "addTitle": "Add a donation",
   "editTitle": "Edit donation",
   "municipality": "Municipality",
   "chooseMunicipality": "Choose the municipality that you gave to.",
   "amount": "Amount",
   "year": "Date the payment completed",
   "month": "Month",
   "day": "Day",
   "dayName": "{{day}}",
   "note": "Note",
   "noteHint": "Such as the portal or the gift",
   "remove": "Delete this donation",
   "removeQuestion": "Delete this entry and its ticked steps?",
   "removed": "Deleted",
   "gone": "This donation has been deleted"
  }
 }
});
