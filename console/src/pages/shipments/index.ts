import { FileDown, FileUp, Truck } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { DeskPage } from './DeskPage';
import { ExportPage } from './ExportPage';
import { fileTitles } from './fileTexts';
import { ImportPage } from './ImportPage';
import { ParcelPage } from './ParcelPage';
import { deskTitle } from './texts';

export const shipmentsPages: ConsolePage[] = [
  { path: 'shipments', Component: DeskPage, menu: { group: 'desk', label: deskTitle, icon: Truck } },
  { path: 'shipments/:id', Component: ParcelPage },
  {
    path: 'shipment-export',
    Component: ExportPage,
    menu: { group: 'desk', label: fileTitles.exportTitle, icon: FileDown },
  },
  {
    path: 'shipment-import',
    Component: ImportPage,
    menu: { group: 'desk', label: fileTitles.importTitle, icon: FileUp },
  },
];
