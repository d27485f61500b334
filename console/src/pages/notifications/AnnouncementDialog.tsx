import { publishAnnouncement, type Announcement } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useAction } from '@/api';
import { FormDialog, Notice, TextAreaField, TextField, toast, useSchemaForm } from '@/parts';
import { useTexts } from './texts';

interface Props {
  audience: Announcement['audience'];
  onClose: () => void;
}

/** The audience is chosen before it opens, so a recipient left blank is an error and never means everyone. */
export function AnnouncementDialog({ audience, onClose }: Props): ReactElement {
  const t = useTexts();
  const publish = useAction(publishAnnouncement);
  const toOne = audience === 'donor';
  const form = useSchemaForm(publishAnnouncement.body, { title: '', body: '', ...(toOne && { donor: '' }) });
  return (
    <FormDialog
      wide
      title={t(toOne ? 'writeToDonor' : 'writeToEveryone')}
      submitLabel={t(toOne ? 'sendToDonor' : 'publishToEveryone')}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        await publish({ body });
        toast(t('published'));
      }}
    >
      {toOne && <TextField name="donor" label={t('recipient')} />}
      <TextField name="title" label={t('title')} />
      <TextAreaField name="body" label={t('body')} rows={8} />
      <Notice tone="caution">{t(toOne ? 'donorNote' : 'everyoneNote')}</Notice>
    </FormDialog>
  );
}
