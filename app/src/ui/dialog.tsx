import { QuestionOutlet } from './confirm';
import { Sheet, type SheetProps } from './sheet';

/** A sheet on a phone and a modal on a desk. It is open for as long as it is rendered. */
export const Dialog = (props: Omit<SheetProps, 'above'>) => (
  <Sheet {...props} above={<QuestionOutlet />} />
);
