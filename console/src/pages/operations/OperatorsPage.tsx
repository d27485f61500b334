import { listOperators, removeOperator } from '@hometown-tax/contract';
import { KeyRound, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useAction, useReply, useSession } from '@/api';
import { useFormats } from '@/i18n';
import { Badge, Button, ConfirmDialog, Loaded, Page, Table, toast, useCommonTexts } from '@/parts';
import { AddOperatorDialog, ChangePasswordDialog } from './operatorDialogs';
import { useTexts } from './texts';

function RemoveButton({ id, email }: { id: string; email: string }): ReactElement {
  const t = useTexts();
  const remove = useAction(removeOperator);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button small tone="quiet" onClick={() => setIsAsking(true)}>
        {t('remove')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          question={t('removeQuestion', { email })}
          confirmLabel={t('remove')}
          onClose={() => setIsAsking(false)}
          onConfirm={async () => {
            await remove({ params: { id } });
            toast(t('operatorRemoved', { email }));
          }}
        />
      )}
    </>
  );
}

export function OperatorsPage(): ReactElement {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormats();
  const ownId = useSession()?.operator.id;
  const operators = useReply(listOperators, {});
  const [dialog, setDialog] = useState<'add' | 'password'>();
  const close = (): void => setDialog(undefined);

  return (
    <Page
      title={t('operators')}
      lead={t('operatorsLead')}
      actions={
        <>
          <Button icon={KeyRound} onClick={() => setDialog('password')}>
            {t('changePassword')}
          </Button>
          <Button tone="main" icon={Plus} onClick={() => setDialog('add')}>
            {t('addOperator')}
          </Button>
        </>
      }
    >
      <Loaded reply={operators}>
        {({ items }) => (
          <Table
            label={t('operators')}
            rows={items}
            rowKey={({ id }) => id}
            columns={[
              { head: t('email'), cell: ({ email }) => email },
              { head: t('added'), cell: ({ createdAt }) => format.date(createdAt) },
              {
                head: common('actions'),
                end: true,
                cell: ({ id, email }) =>
                  id === ownId ? <Badge>{t('you')}</Badge> : <RemoveButton id={id} email={email} />,
              },
            ]}
          />
        )}
      </Loaded>
      {dialog === 'add' && <AddOperatorDialog onClose={close} />}
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
    </Page>
  );
}
