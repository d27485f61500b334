import { Gift, Landmark } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { EditGiftPage, NewGiftPage } from './giftEditorPages';
import { GiftImportPage } from './GiftImportPage';
import { GiftsPage } from './GiftsPage';
import { MunicipalitiesPage } from './MunicipalitiesPage';
import { titles } from './texts';

export const listingsPages: ConsolePage[] = [
  { path: 'gifts', Component: GiftsPage, menu: { group: 'catalogue', label: titles.gifts, icon: Gift } },
  { path: 'gifts/new', Component: NewGiftPage },
  { path: 'gifts/import', Component: GiftImportPage },
  { path: 'gifts/:id', Component: EditGiftPage },
  {
    path: 'municipalities',
    Component: MunicipalitiesPage,
    menu: { group: 'catalogue', label: titles.municipalities, icon: Landmark },
  },
];
