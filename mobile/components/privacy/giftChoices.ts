import { giftChoices, type DeletionForm, type GiftAtRisk, type GiftChoice } from '@hometown-tax/contract';

/** By donation id. */
export type Choices = Partial<Record<string, GiftChoice>>;

export const choicesOpenTo = ({ cancel }: GiftAtRisk): readonly GiftChoice[] =>
  cancel === 'impossible' ? ['give_up'] : giftChoices;

/** A choice to cancel lapses if the gift has shipped since it was made. */
export const choiceFor = (gift: GiftAtRisk, choices: Choices): GiftChoice | undefined =>
  choicesOpenTo(gift).find((open) => open === choices[gift.donationId]);

/** Undefined until every gift has a choice. */
export function completeChoices(gifts: GiftAtRisk[], choices: Choices): DeletionForm['gifts'] {
  const made = gifts.flatMap((gift) => {
    const choice = choiceFor(gift, choices);
    return choice ? [{ donationId: gift.donationId, choice }] : [];
  });
  return made.length === gifts.length ? made : undefined;
}
