import type { AppFeature } from '../../feature';
import { heldShelf } from '../../store/outbox-items';
import { todaySlot } from '../home/slots';
import { HistoryScreen, shiftAddress } from './history-screen';
import { noteShelf, selectNote } from './outgoing';
import { copyShelf, passHandovers } from './passing';
import { ShiftScreen } from './shift-screen';
import { WaitingHandovers } from './waiting';

export const handoverFeature: AppFeature = {
  shelves: [noteShelf, copyShelf, heldShelf],
  drafts: { noun: 'handover note', count: (state) => (selectNote(state).trim() ? 1 : 0) },
  whileSignedIn: passHandovers,
  screens: [
    {
      path: shiftAddress,
      title: 'This shift',
      section: 'handover',
      listedAt: 0,
      component: ShiftScreen,
    },
    {
      path: '/handovers/:id?',
      title: 'Past handovers',
      section: 'handover',
      listedAt: 10,
      component: HistoryScreen,
    },
  ],
  fills: [todaySlot.fill(WaitingHandovers, 5)],
};
