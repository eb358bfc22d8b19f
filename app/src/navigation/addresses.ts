/** The screens that other features link to. An address needs no import, so links go both ways. */
export const addresses = {
  asset: (id: string) => `/assets/${id}`,
  newAsset: '/assets/new',
  trend: (pointId: string) => `/points/${pointId}/trend`,
  alert: (id: string) => `/alerts/${id}`,
  round: (id: string) => `/rounds/${id}`,
  roundPlan: (id: string) => `/rounds/${id}/plan`,
  submission: (id: string) => `/submissions/${id}`,
  workOrder: (id: string) => `/work-orders/${id}`,
  reportProblem: (assetId = '') => `/report-problem?asset=${assetId}`,
  program: (id: string) => `/programs/${id}`,
  purchaseOrder: (id: string) => `/purchase-orders/${id}`,
  sensor: (id: string) => `/sensors/${id}`,
  newSensor: (pointId = '') => `/sensors/new?point=${pointId}`,
  account: '/account',
  people: '/settings/people',
  sync: '/sync',
};
