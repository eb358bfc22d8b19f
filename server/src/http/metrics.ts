import { hash, timingSafeEqual } from 'node:crypto';
import type { Endpoint } from '@icm/domain/api/endpoint';
import { getMetrics } from '@icm/domain/api/service';
import { wrongMetricsToken } from '@icm/domain/problems/general';
import { second } from '@icm/domain/time/durations';
import type { onResponseHookHandler } from 'fastify';
import {
  collectDefaultMetrics,
  Gauge,
  Histogram,
  register as processMetrics,
  Registry,
} from 'prom-client';
import { sweepAges } from '../jobs/sweep-ages';
import { perServer } from '../per-server';
import type { Services } from '../services';
import { guardedBy } from './handlers';
import { bearerToken, FileAnswer, type Exchange } from './route';

collectDefaultMetrics();

const metricsOf = perServer((services) => {
  const registry = new Registry();
  const registers = [registry];
  const { sockets } = services;

  new Gauge({
    name: 'icm_connected_devices',
    help: 'Devices with an open WebSocket to this process',
    registers,
    collect() {
      this.set(sockets.siteIds().flatMap((siteId) => sockets.of(siteId)).length);
    },
  });
  new Gauge({
    name: 'icm_sweep_age_seconds',
    help: 'Time since any process last finished a lane of sweeps',
    labelNames: ['lane'],
    registers,
    async collect() {
      // The other metrics are wanted most while the database is away.
      const ages = await sweepAges(services).catch(() => []);
      this.reset();
      for (const { lane, ageMs } of ages) this.set({ lane }, ageMs / second);
    },
  });
  const requestSeconds = new Histogram({
    name: 'icm_request_duration_seconds',
    help: 'Time taken to answer API calls',
    labelNames: ['operation', 'status'],
    registers,
  });
  return { registry, requestSeconds };
});

export function timingHook({ name }: Endpoint, services: Services): onResponseHookHandler {
  const { requestSeconds } = metricsOf(services);
  return (_request, { statusCode, elapsedTime }, done) => {
    requestSeconds.observe({ operation: name, status: statusCode }, elapsedTime / second);
    done();
  };
}

const digest = (token = '') => hash('sha256', token, 'buffer');

const onMetricsCall = guardedBy<'metrics', Exchange>((_endpoint, exchange) => {
  const expected = exchange.services.settings.METRICS_TOKEN;
  if (expected && timingSafeEqual(digest(expected), digest(bearerToken(exchange.request))))
    return exchange;
  throw wrongMetricsToken();
});

export const metricsRoute = onMetricsCall(getMetrics, async ({ services }) => {
  const all = Registry.merge([processMetrics, metricsOf(services).registry]);
  return new FileAnswer('metrics.txt', all.contentType, await all.metrics());
});
