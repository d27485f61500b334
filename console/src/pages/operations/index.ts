import { Clock, ScrollText, ServerCrash, Users } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { AuditLogPage } from './AuditLogPage';
import { DemoClockPage } from './DemoClockPage';
import { FailingJobsPage } from './FailingJobsPage';
import { OperatorsPage } from './OperatorsPage';
import { titles } from './texts';

export const operationsPages: ConsolePage[] = [
  {
    path: 'jobs',
    Component: FailingJobsPage,
    menu: { group: 'service', label: titles.jobs, icon: ServerCrash },
  },
  {
    path: 'audit-log',
    Component: AuditLogPage,
    menu: { group: 'service', label: titles.auditLog, icon: ScrollText },
  },
  {
    path: 'operators',
    Component: OperatorsPage,
    menu: { group: 'service', label: titles.operators, icon: Users },
  },
  {
    path: 'clock',
    Component: DemoClockPage,
    menu: { group: 'service', label: titles.clock, icon: Clock, demoOnly: true },
  },
];
