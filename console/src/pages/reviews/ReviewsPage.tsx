import { listAllReviews, moderateReview, type ModeratedReview } from '@hometown-tax/contract';
import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useAction, usePages } from '@/api';
import { useFormats } from '@/i18n';
import { Badge, Button, FilterSelect, Page, PagedTable, toast, useCommonTexts, useFilter } from '@/parts';
import { useTexts } from './texts';

function ReviewCell({ review: { stars, text, demo, createdAt } }: { review: ModeratedReview }): ReactElement {
  const t = useTexts();
  const format = useFormats();
  return (
    <>
      <p className="flex items-center gap-3 text-xs text-muted">
        <span role="img" aria-label={t('stars', { stars })} className="text-sm text-caution-text">
          {'★'.repeat(stars).padEnd(5, '☆')}
        </span>
        {format.dateTime(createdAt)}
        {demo && <Badge>{t('demo')}</Badge>}
      </p>
      <p className="whitespace-pre-wrap">{text}</p>
    </>
  );
}

export function ReviewsPage(): ReactElement {
  const t = useTexts();
  const common = useCommonTexts();
  const [visibility, setVisibility] = useFilter<'shown' | 'hidden'>('visibility');
  const [giftId, setGiftId] = useFilter('gift');
  const pages = usePages(listAllReviews, {
    query: { giftId, hidden: visibility && visibility === 'hidden' },
  });
  const moderate = useAction(moderateReview);

  async function toggle({ id, hidden }: ModeratedReview): Promise<void> {
    await moderate({ params: { id }, body: { hidden: !hidden } });
    toast(t(hidden ? 'nowShown' : 'nowHidden'));
  }

  return (
    <Page title={t('reviews')} lead={t('lead')}>
      <div className="flex flex-wrap items-end gap-3">
        <FilterSelect
          label={t('visibility')}
          value={visibility}
          onChange={setVisibility}
          options={(['shown', 'hidden'] as const).map((value) => ({ value, label: t(value) }))}
        />
        {giftId && (
          <Button icon={X} onClick={() => setGiftId()}>
            {t('allGifts')}
          </Button>
        )}
      </div>
      <PagedTable
        label={t('reviews')}
        pages={pages}
        empty={t('empty')}
        rowKey={({ id }) => id}
        columns={[
          { head: t('review'), prose: true, cell: (review) => <ReviewCell review={review} /> },
          {
            head: t('gift'),
            prose: true,
            cell: (review) => (
              <button
                type="button"
                className="link max-w-64 text-left align-top"
                onClick={() => setGiftId(review.giftId)}
              >
                {review.giftTitle}
              </button>
            ),
          },
          {
            head: t('visibility'),
            cell: ({ hidden }) => (
              <Badge tone={hidden ? 'bad' : 'good'}>{t(hidden ? 'hidden' : 'shown')}</Badge>
            ),
          },
          {
            head: common('actions'),
            end: true,
            cell: (review) => (
              <Button small tone="quiet" onClick={() => toggle(review)}>
                {t(review.hidden ? 'show' : 'hide')}
              </Button>
            ),
          },
        ]}
      />
    </Page>
  );
}
