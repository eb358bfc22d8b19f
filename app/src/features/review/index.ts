import { getReviewQueue } from '@icm/domain/review/commands';
import type { AppFeature } from '../../feature';
import { queueAddress } from './queue-list';
import { ReviewScreen, SubmissionScreen } from './review-screen';

export const reviewFeature: AppFeature = {
  screens: [
    {
      path: `${queueAddress}/:id?`,
      title: 'Review',
      section: 'rounds',
      listedAt: 10,
      access: getReviewQueue.access,
      component: ReviewScreen,
    },
    {
      path: '/submissions/:id',
      title: 'Submitted round',
      section: 'rounds',
      component: SubmissionScreen,
    },
  ],
};
