import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createScenario } from '../../dev/scenario';
import { startAlertServer } from '../e2e/support/alertServer';
import { NOW } from '../support/factories';
import { createRegistration, DEVICE_ID, PUSH_TOKEN } from './support/fixtures';

let server;
beforeAll(async () => {
  server = await startAlertServer();
});
afterAll(() => server?.stop());

async function sendRequest(method, path, body = undefined) {
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: { Authorization: `Bearer ${DEVICE_ID}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

describe('the dev API', () => {
  it('returns the push for a selected scenario once', async () => {
    const scenario = createScenario(NOW, { weather: 'frost' });
    await sendRequest('PUT', '/registration', createRegistration());
    await sendRequest('PUT', '/dev/scenario', { scenario, now: NOW });
    await sendRequest('POST', '/dev/evaluations', {});

    const firstResponse = await sendRequest('GET', `/dev/pushes?token=${PUSH_TOKEN}`);
    const secondResponse = await sendRequest('GET', `/dev/pushes?token=${PUSH_TOKEN}`);

    expect(firstResponse).toMatchObject({ pushes: [{ type: 'frost' }] });
    expect(secondResponse).toEqual({ pushes: [] });
  });

  it("answers the browser preview's preflight request", async () => {
    const response = await fetch(`${server.url}/registration`, { method: 'OPTIONS' });

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});
