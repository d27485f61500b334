import {
  type DonorIdentity,
  formatJapanDate,
  formatYen,
  getDonationSummary,
  japanYear,
  type Language,
  municipalityLabel,
} from '@hometown-tax/contract';
import { html, type Html } from '../../platform/html';
import { handle } from '../../platform/http';
import { found } from '../../platform/problems';
import { findUser, openUser } from '../accounts/donors';
import { type Claim, readClaims, recipientsOf } from './claims';
import { sumOf } from './standing';

const words = {
  ja: {
    title: (year: number) => `${year}年 ふるさと納税 寄付一覧`,
    columns: ['寄付日', '寄付先', '返礼品・メモ', '受付番号', '寄付金額'],
    elsewhere: '他サイト（ご自身で入力）',
    total: (count: number, places: number) => `合計（${count}件・${places}自治体）`,
    printed: '作成日',
    notice:
      'この一覧は確認用の控えで、「寄附金控除に関する証明書」ではありません。確定申告には、各自治体が発行する寄附金受領証明書をお使いください。',
  },
  en: {
    title: (year: number) => `Hometown tax donations in ${year}`,
    columns: ['Date', 'Municipality', 'Gift or note', 'Receipt number', 'Amount'],
    elsewhere: 'Another portal (entered by you)',
    total: (count: number, places: number) => `Total (donations: ${count}, municipalities: ${places})`,
    printed: 'Made on',
    notice:
      'This is a summary for your records, not a tax certificate. For a tax return, use the receipt that each municipality issues.',
  },
};

const style = html`<style>
  @page {
    size: A4;
    margin: 16mm;
  }
  body {
    font:
      10pt/1.6 'Noto Sans JP',
      'Hiragino Sans',
      sans-serif;
  }
  h1 {
    font-size: 16pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4pt 6pt;
    border-bottom: 0.5pt solid;
    text-align: left;
    overflow-wrap: anywhere;
  }
  tr {
    break-inside: avoid;
  }
  tr > :first-child,
  tr > :last-child {
    white-space: nowrap;
  }
  tr > :last-child {
    text-align: right;
  }
</style>`;

const donorLines = ({ name, address }: DonorIdentity): Html =>
  html`<p>
    ${name}<br />〒${address.postalCode} ${address.prefecture}${address.city}${address.line1} ${address.line2}
  </p>`;

const rowOf = (claim: Claim, language: Language): Html =>
  html`<tr>
    <td>${formatJapanDate(claim.donatedOn, language)}</td>
    <td>${municipalityLabel(claim.municipality, language)}</td>
    <td>${claim.title}</td>
    <td>${claim.receiptNo ?? words[language].elsewhere}</td>
    <td>${formatYen(claim.amount, language)}</td>
  </tr>`;

export const summaryRoute = handle(getDonationSummary, async ({ services, donor, query, language }) => {
  const now = services.clock.now();
  const year = query.year ?? japanYear(now);
  const claims = await readClaims(services.db, donor, year);
  const identity = openUser(services, found(await findUser(services.db, donor.id))).donor;
  const total = sumOf(claims, ({ amount }) => amount);
  const said = words[language];
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${said.title(year)}</title>
        ${style}
      </head>
      <body>
        <h1>${said.title(year)}</h1>
        ${identity && donorLines(identity)}
        <table>
          <thead>
            <tr>
              ${said.columns.map((column) => html`<th scope="col">${column}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${claims.map((claim) => rowOf(claim, language))}
            <tr>
              <th scope="row" colspan="4">${said.total(claims.length, recipientsOf(claims).length)}</th>
              <th>${formatYen(total, language)}</th>
            </tr>
          </tbody>
        </table>
        <p>${said.notice}</p>
        <p>${said.printed} ${formatJapanDate(now, language)}</p>
      </body>
    </html>`;
  return { contentType: 'text/html; charset=utf-8', content: page.markup };
});
