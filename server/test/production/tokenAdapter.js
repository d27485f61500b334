/** A payment adapter that owes nothing to the stand-in: it pays the token `good` and refuses any other. */
export default ({ returnPath, standIn }) => {
  if (standIn) throw new Error('production must not offer the stand-in');
  const charges = new Map();
  const close = (id, charge) => charges.get(id) ?? charges.set(id, charge).get(id);
  return {
    charge: async ({ id, amount, receiptNo, source }) =>
      close(
        id,
        source.token === 'good'
          ? { status: 'paid', id, amount, receiptNo, reference: `own_${id}`, chargedAt: new Date() }
          : { status: 'refused', code: 'declined' },
      ),
    lookUp: async (id) => charges.get(id) ?? null,
    void: async (id) => close(id, { status: 'voided' }),
    refund: async (id) => void (charges.get(id).status = 'refunded'),
    async *listCharges({ from, until }) {
      yield* [...charges.values()].filter(({ chargedAt }) => chargedAt >= from && chargedAt < until);
    },
    page: async ({ name }) => (name === 'card-entry' ? { redirect: `${returnPath}#token=good` } : null),
  };
};
