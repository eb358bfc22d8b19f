import { addPhoto } from '../support/photos';

export const lowestRank = {
  'POST /api/photos': 'operator',
  'POST /api/photos/missing': 'operator',
  'GET /api/photos/:id': 'operator',
};

export const samples = async ({ operator }) => ({ '/api/photos': await addPhoto(operator) });
