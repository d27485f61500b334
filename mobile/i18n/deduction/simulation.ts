import { translations } from '../translations';

export const simulation = translations({
  ja: {
    amount: {
      unit: '円',
      tenThousand: '万をつける',
    },
    simulation: {
      title: '控除シミュレーション',
      fromLastYear:
        '{{last}}年の入力内容をもとに、{{year}}年分を計算し直しました。変わった点を直して保存してください。',
      draft: '保存していない入力内容を表示しています。',
      discardDraft: '保存した内容に戻す',
      dependants: '子ども・扶養家族',
      dependantsHint: '{{year}}年12月31日時点の年齢で数えます',
      detail: 'くわしく入力する（任意）',
      detailHint: '社会保険料、iDeCo、保険料、医療費など',
      lawOnly: 'ここから下の項目は、税制に沿った計算にのみ反映されます。',
      result: '{{year}}年の控除上限額（目安）',
      enterSalary: '年収を入力すると、すぐに上限額の目安が表示されます。',
      fixFields: '赤字の項目を直すと、計算結果が表示されます。',
      standard: '標準の目安',
      byLaw: '{{year}}年の税制',
      balance: '寄付可能額 {{amount}}',
      difference: {
        same: '標準の計算式でも、{{year}}年の税制に沿った計算でも、同じ金額になりました。',
        lawLower:
          '標準の目安には{{year}}年の控除額や税率の区分、くわしい入力内容が反映されないため、税制に沿った低いほうの金額までにしておくと安心です。',
        lawHigher:
          '標準の目安は簡易な計算式のため、所得に応じた控除の縮小や税率の区分まで反映した{{year}}年の税制の金額より低くなっています。',
        noLevy: 'この条件では住民税の所得割がかからないため、寄付をしても住民税からは控除されません。',
      },
      noTable: '{{year}}年の税制には未対応のため、最新の{{lawYear}}年の税制で計算しています。',
      save: '保存',
      notFor:
        '給与収入のみの方向けの目安です。事業・不動産・年金・株式などの所得がある方や、障害者控除・ひとり親控除などを受ける方には当てはまりません。正確な金額は、お住まいの市区町村や税理士にご確認ください。',
    },
    fields: {
      salary: {
        label: '{{year}}年の給与年収',
        hint: '税込の見込み額。源泉徴収票の「支払金額」が参考になります',
        example: '例：500万',
      },
      spouse: {
        label: '家族構成',
        hint: '源泉徴収票の「（源泉）控除対象配偶者の有無等」',
        without: '独身・共働き',
        with: '夫婦（配偶者を扶養）',
      },
      depUnder16: {
        label: '16歳未満',
        hint: '源泉徴収票の「16歳未満扶養親族の数」',
      },
      dep16_18: {
        label: '16〜18歳',
        hint: '源泉徴収票の扶養親族「その他」のうち高校生世代',
      },
      dep19_22: {
        label: '19〜22歳',
        hint: '源泉徴収票の扶養親族「特定」',
      },
      depOther: {
        label: '23〜69歳',
        hint: '源泉徴収票の扶養親族「その他」の残り',
      },
      dep70Plus: {
        label: '70歳以上の扶養親族',
        hint: '源泉徴収票の「老人」から「内」を除いた人数',
      },
      depParentAtHome: {
        label: '70歳以上の同居の親',
        hint: '源泉徴収票の「老人」の「内」の人数',
      },
      socialInsurance: {
        label: '社会保険料（年間）',
        hint: '源泉徴収票の「社会保険料等の金額」。空欄の場合は年収の15%とします',
      },
      ideco: {
        label: 'iDeCo・小規模企業共済の掛金',
        hint: '源泉徴収票の「社会保険料等の金額」の上段（内書）。その金額を含めて社会保険料を入力した場合は、二重になるため空欄にしてください',
      },
      lifePremium: {
        label: '生命保険料（新契約）',
        hint: '源泉徴収票の「新生命保険料の金額」',
      },
      oldLifePremium: {
        label: '生命保険料（旧契約）',
        hint: '源泉徴収票の「旧生命保険料の金額」',
      },
      carePremium: {
        label: '介護医療保険料',
        hint: '源泉徴収票の「介護医療保険料の金額」',
      },
      pensionPremium: {
        label: '個人年金保険料（新契約）',
        hint: '源泉徴収票の「新個人年金保険料の金額」',
      },
      oldPensionPremium: {
        label: '個人年金保険料（旧契約）',
        hint: '源泉徴収票の「旧個人年金保険料の金額」',
      },
      earthquakePremium: {
        label: '地震保険料',
        hint: '源泉徴収票の「地震保険料の控除額」',
      },
      medicalCosts: {
        label: '医療費（年間の自己負担額）',
        hint: '源泉徴収票には載りません。領収書の合計を入力してください。医療費控除には確定申告が必要で、ワンストップ特例は使えません',
      },
    },
    breakdown: {
      title: '計算の内訳',
      how: {
        income: '年収から給与所得控除を引きます',
        taxable: '所得から住民税の所得控除を引きます',
        levy: '課税所得の10%から調整控除を引きます',
        limit: '所得割の20% ÷（90% − 所得税率 × 1.021）＋ 2,000円。千円未満は切り捨てます',
      },
      lines: {
        employmentDeduction: '給与所得控除',
        childRelief: '所得金額調整控除',
        income: '所得',
        socialInsurance: '社会保険料控除',
        basicDeduction: '基礎控除',
        familyDeductions: '配偶者控除・扶養控除',
        otherDeductions: 'iDeCo・保険料・医療費の控除',
        taxable: '課税所得',
        adjustmentCredit: '調整控除',
        levy: '住民税の所得割',
        specialCreditCap: '特例控除の上限（所得割の20%）',
        incomeTaxPercent: '所得税率',
        limit: '控除上限額',
      },
      heldBy: {
        no_levy: '所得割がかからないため、税制に沿った上限額は0円です。',
        income_share: '控除の対象となる寄付は、所得の30%までです。',
        credit_ceiling: '特例控除額には法律上の上限があり、その金額に達しています。',
      },
    },
    save: {
      title: '{{year}}年の上限額を保存',
      recommended: 'おすすめ',
      own: '自分で金額を決める',
      ownLabel: '上限額',
      elsewhere: '{{year}}年に他のサイトでも寄付しましたか？',
      yes: 'はい',
      no: 'いいえ',
      andEnter: '保存して他サイトの寄付を入力',
      saved: '上限額を{{amount}}で保存しました',
    },
  },
  en: {
    amount: {
      unit: 'yen',
      tenThousand: 'Times 10,000 (万)',
    },
    simulation: {
      title: 'Simulation',
      fromLastYear:
        'These are your {{last}} inputs, recomputed for {{year}}. Change what differs, then save.',
      draft: 'These are inputs that you have not saved.',
      discardDraft: 'Go back to the saved ones',
      dependants: 'Children and dependants',
      dependantsHint: 'By age on 31 December {{year}}',
      detail: 'More detail (optional)',
      detailHint: 'Social insurance, iDeCo, premiums, medical costs',
      lawOnly: 'The rest affects only the figure by law.',
      result: 'Estimated limit for {{year}}',
      enterSalary: 'Enter your salary, and the estimate appears as you type.',
      fixFields: 'Correct the field marked in red to see the estimate.',
      standard: 'Standard estimate',
      byLaw: 'By {{year}} law',
      balance: 'Balance {{amount}}',
      difference: {
        same: 'The usual formula and the law of {{year}} agree for you.',
        lawLower:
          'The standard formula leaves out the deductions and rate bands of {{year}} and your optional detail, so the lower figure by law is the safer one.',
        lawHigher:
          'The standard formula is a simplification, so it comes out lower than the law of {{year}}, whose deductions and rate bands depend on your income.',
        noLevy:
          'At this income you pay no income-based resident tax, so there is none for a donation to reduce.',
      },
      noTable: 'We have no table for {{year}}, so this uses the newest law we have, that of {{lawYear}}.',
      save: 'Save',
      notFor:
        'This is an estimate for people whose only income is a salary. It does not fit those with business, property, pension or investment income, or who claim the disability or single-parent deduction. Your municipality or a tax accountant can give the exact figure.',
    },
    fields: {
      salary: {
        label: 'Annual salary in {{year}}',
        hint: 'Before tax. On the withholding slip (源泉徴収票): 支払金額',
        example: 'Such as 5,000,000',
      },
      spouse: {
        label: 'Family',
        hint: 'On the withholding slip: 控除対象配偶者の有無等',
        without: 'Single, or both earn',
        with: 'Married, dependent spouse',
      },
      depUnder16: {
        label: 'Under 16',
        hint: 'On the slip: 16歳未満扶養親族の数',
      },
      dep16_18: {
        label: 'Aged 16–18',
        hint: 'On the slip: part of その他',
      },
      dep19_22: {
        label: 'Aged 19–22',
        hint: 'On the slip: 特定',
      },
      depOther: {
        label: 'Aged 23–69',
        hint: 'On the slip: the rest of その他',
      },
      dep70Plus: {
        label: 'Dependants of 70 and over',
        hint: 'On the slip: 老人, less its 内',
      },
      depParentAtHome: {
        label: 'Parents of 70 and over at home',
        hint: 'On the slip: the 内 of 老人',
      },
      socialInsurance: {
        label: 'Social insurance for the year',
        hint: 'On the withholding slip: 社会保険料等の金額. Left blank, it is 15% of the salary',
      },
      ideco: {
        label: 'iDeCo and mutual aid',
        hint: 'On the slip: the small upper figure (内書) of 社会保険料等の金額. Leave this blank if the social insurance you entered includes it',
      },
      lifePremium: {
        label: 'Life insurance premiums, from 2012',
        hint: 'On the withholding slip: 新生命保険料の金額',
      },
      oldLifePremium: {
        label: 'Life insurance premiums, before 2012',
        hint: 'On the withholding slip: 旧生命保険料の金額',
      },
      carePremium: {
        label: 'Medical and care insurance premiums',
        hint: 'On the withholding slip: 介護医療保険料の金額',
      },
      pensionPremium: {
        label: 'Private pension premiums, from 2012',
        hint: 'On the withholding slip: 新個人年金保険料の金額',
      },
      oldPensionPremium: {
        label: 'Private pension premiums, before 2012',
        hint: 'On the withholding slip: 旧個人年金保険料の金額',
      },
      earthquakePremium: {
        label: 'Earthquake insurance premiums',
        hint: 'On the withholding slip: 地震保険料の控除額',
      },
      medicalCosts: {
        label: 'Medical costs you paid',
        hint: 'Not on the slip: add up your receipts. Claiming them needs a tax return, which rules out one-stop',
      },
    },
    breakdown: {
      title: 'How it is worked out',
      how: {
        income: 'Salary less the employment deduction',
        taxable: "Income less resident tax's deductions",
        levy: '10% of taxable income, less the adjustment credit',
        limit: '20% of the levy ÷ (90% − rate × 1.021) + ¥2,000, rounded down to ¥1,000',
      },
      lines: {
        employmentDeduction: 'Employment deduction',
        childRelief: 'Relief for children',
        income: 'Income',
        socialInsurance: 'Social insurance',
        basicDeduction: 'Basic deduction',
        familyDeductions: 'Spouse and dependants',
        otherDeductions: 'iDeCo, premiums and medical costs',
        taxable: 'Taxable income',
        adjustmentCredit: 'Adjustment credit',
        levy: 'Resident tax levy',
        specialCreditCap: 'Most that can be credited (20% of the levy)',
        incomeTaxPercent: 'Income tax rate',
        limit: 'Limit',
      },
      heldBy: {
        no_levy: 'With no levy, the limit by law is 0.',
        income_share: 'Donations count up to 30% of income.',
        credit_ceiling: 'The credit has reached the ceiling that the law sets.',
      },
    },
    save: {
      title: 'Save your limit for {{year}}',
      recommended: 'Recommended',
      own: 'Type my own',
      ownLabel: 'Your limit',
      elsewhere: 'Have you given on other portals in {{year}}?',
      yes: 'Yes',
      no: 'No',
      andEnter: 'Save and enter them',
      saved: 'Your limit is saved as {{amount}}',
    },
  },
});
