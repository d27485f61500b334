import {
  type ClaimedDonation,
  type DeductionChecklist,
  type DeductionTask,
  municipalityLabel,
} from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Checkbox, Section, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { openLink } from '@/services/links';
import { ticks } from '@/store/deduction/checklist';
import { useAppDispatch } from '@/store/hooks';

/** Hundreds of cards at once would hold up the screen's opening, and every tick after it. */
const SHOWN_AT_FIRST = 10;

function Task({ task, donation }: { task: DeductionTask; donation?: ClaimedDonation }): ReactElement {
  const { t } = useTranslation('deduction');
  const dispatch = useAppDispatch();
  const address = donation?.municipality.oneStopAddress;

  function howTo(): string {
    if (task.kind === 'request_form' && donation?.oneStopRequested) return t('tasks.request_form.requested');
    if (task.kind === 'form_sent' && address) return t('tasks.form_sent.to', { address });
    return t(`tasks.${task.kind}.how`);
  }

  return (
    <Checkbox
      label={t(`tasks.${task.kind}.label`)}
      detail={howTo()}
      value={task.done}
      onChange={(done) => void dispatch(ticks.want(task.id, done))}
    />
  );
}

function DonationTasks({
  donation,
  tasks,
}: {
  donation: ClaimedDonation;
  tasks: DeductionTask[];
}): ReactElement {
  const { t } = useTranslation('deduction');
  const format = useFormat();
  const { municipality, title, amount, donatedOn, enteredByDonor } = donation;
  const name = municipalityLabel(municipality, format.language);
  const link = tasks.some(({ kind }) => kind === 'form_sent') && municipality.oneStopUrl;

  return (
    <View role="group" aria-label={name}>
      <Card className="pb-2">
        <View className="mb-1 gap-0.5 border-b border-line pb-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text bold className="shrink">
              {name}
            </Text>
            <Text bold>{format.yen(amount)}</Text>
          </View>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {[format.date(donatedOn), title].filter(Boolean).join(' · ')}
          </Text>
          {enteredByDonor && <Badge tone="caution" label={t('outside.badge')} />}
        </View>
        {tasks.map((task) => (
          <Task key={task.id} task={task} donation={donation} />
        ))}
        {link ? (
          <Button
            compact
            variant="link"
            icon="open-outline"
            label={t('tasks.openLink')}
            onPress={() => openLink(link)}
          />
        ) : null}
      </Card>
    </View>
  );
}

export function Tasks({ checklist }: { checklist: DeductionChecklist }): ReactElement {
  const { t } = useTranslation('deduction');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hidden = checklist.donations.length - shown;
  const tasksOf = new Map<string | null, DeductionTask[]>();
  for (const task of checklist.items)
    tasksOf.set(task.donationId, [...(tasksOf.get(task.donationId) ?? []), task]);

  return (
    <Section title={t('checklist.list')}>
      <Text variant="small" tone="muted">
        {t(`checklist.about.${checklist.route}`)}
      </Text>
      {checklist.donations.slice(0, shown).map((donation) => (
        <DonationTasks key={donation.id} donation={donation} tasks={tasksOf.get(donation.id) ?? []} />
      ))}
      {hidden > 0 && (
        <Button
          variant="quiet"
          label={t('checklist.showMore', { count: hidden })}
          onPress={() => setShown(2 * shown)}
        />
      )}
      {tasksOf.get(null)?.map((task) => (
        <Card key={task.id} className="py-2">
          <Task task={task} />
        </Card>
      ))}
    </Section>
  );
}
