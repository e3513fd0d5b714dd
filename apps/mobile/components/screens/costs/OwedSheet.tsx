import { type JobAccount, totalOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { costFacts, jobName, useJobAccounts } from '@/lib/costs/useJobAccounts';
import { crewsOf, hasContact } from '@/lib/crews/crewsOf';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { CostsSheet } from './CostsSheet';

function JobRow({ account, onPress }: { account: JobAccount; onPress: () => void }): ReactNode {
  const format = useFormat();
  const { t, krw } = format;
  const { process, payments, paidKrw, owedKrw, overpaidKrw } = account;
  const [nextDue] = payments.flatMap(({ isPaid, date }) => (!isPaid && date ? date : [])).sort();
  const facts = process
    ? [
        paidKrw > 0 && t('costs.paidAmount', { amount: krw(paidKrw) }),
        nextDue && t('costs.byCrew.next', { date: format.date(nextDue) }),
        overpaidKrw > 0 && t('costs.byCrew.uncounted', { amount: krw(overpaidKrw) }),
      ]
    : costFacts(account, format);
  return (
    <Row
      title={jobName(account, format)}
      detail={dotted(...facts)}
      trailing={
        <>
          {process ? (
            <Text variant="strong" ink={owedKrw > 0 ? 'text' : 'good'}>
              {owedKrw > 0 ? krw(owedKrw) : t('costs.byCrew.settled')}
            </Text>
          ) : null}
          <Icon name="chevron-forward" size={16} ink="secondary" />
        </>
      }
      onPress={onPress}
    />
  );
}

/** What is still owed, by crew and in all, and the records of work that has left the plan. */
export function OwedSheet({ planId, onClose }: { planId: string; onClose: () => void }): ReactNode {
  const { t, krw } = useFormat();
  const accounts = useJobAccounts();
  const [openId, setOpenId] = useState<string | null>(null);
  const removed = accounts.filter(({ process }) => !process);
  const crews = crewsOf(
    accounts.flatMap((account) => {
      const { process, paidKrw, owedKrw } = account;
      return process && paidKrw + owedKrw > 0 ? { ...process, account } : [];
    }),
  );
  const accountsOf = (jobs: { account: JobAccount }[]): JobAccount[] =>
    jobs.map((it) => it.account);
  // Jobs with no contact stand together, last.
  const groups = [
    ...crews.filter(hasContact).map(({ contactName, contactPhone, jobs }) => ({
      title: contactName || contactPhone,
      own: accountsOf(jobs),
    })),
    {
      title: t('costs.byCrew.noContact'),
      own: accountsOf(crews.flatMap((crew) => (hasContact(crew) ? [] : crew.jobs))),
    },
  ].filter(({ own }) => own.length > 0);
  const rowsOf = (group: JobAccount[]): ReactNode => (
    <View>
      {group.map((it) => (
        <JobRow key={it.processId} account={it} onPress={() => setOpenId(it.processId)} />
      ))}
    </View>
  );

  return (
    <Sheet title={t('costs.byCrew.title')} onClose={onClose}>
      <Tiles
        figures={[
          { label: t('costs.paid'), value: krw(totalOf(accounts, 'paidKrw')) },
          { label: t('costs.owed'), value: krw(totalOf(accounts, 'owedKrw')) },
        ]}
      />
      {removed.length > 0 ? (
        <Section title={t('costs.gone.title')}>{rowsOf(removed)}</Section>
      ) : null}
      {groups.map(({ title, own }) => (
        <Section
          key={own[0]?.processId}
          title={title}
          aside={t('costs.owedAmount', { amount: krw(totalOf(own, 'owedKrw')) })}
        >
          {rowsOf(own)}
        </Section>
      ))}
      {openId ? (
        <CostsSheet planId={planId} processId={openId} onClose={() => setOpenId(null)} />
      ) : null}
    </Sheet>
  );
}
