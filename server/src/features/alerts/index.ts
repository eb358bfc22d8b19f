import { alerts } from '@icm/domain/alerts/alert';
import type { FeatureFactory } from '../../feature';
import { source } from '../../sync/source';

export const alertsFeature: FeatureFactory = () => ({ sources: [source(alerts)] });
