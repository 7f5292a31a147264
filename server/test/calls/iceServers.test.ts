import { describe, expect, it } from 'vitest';
import { createIceServers } from '../../src/modules/calls/iceServers';
import { createBookedCareTeam } from '../factories/appointments';
import { joinCall } from '../factories/calls';
import { context, startTestServer } from '../support/testServer';

const ICE_CONFIG = {
  STUN_URLS: ['stun:turn.example.test'],
  TURN_URLS: ['turn:turn.example.test'],
  TURN_SECRET: 'secret',
};

describe('ICE servers', () => {
  it('has none by default', () => {
    expect(createIceServers(context.config, 'call', context.getNow())).toEqual([]);
  });

  it('signs a TURN username that expires after 5 hours', () => {
    const [, turnServer] = createIceServers(ICE_CONFIG, 'call', new Date(0));

    // printf 18000:call | openssl dgst -sha1 -hmac secret -binary | base64
    expect(turnServer).toMatchObject({ username: '18000:call', credential: 'fcjQcBLwY/Zpznr/D6vvtYSl7fI=' });
  });

  it('sends the configured servers to a participant', async () => {
    const { serverUrl } = await startTestServer({ config: { ...context.config, ...ICE_CONFIG } });
    const { patient, appointment } = await createBookedCareTeam(0);

    const { state } = await joinCall({ ...patient, serverUrl }, appointment.callId);

    expect(state.iceServers).toMatchObject([{ urls: ICE_CONFIG.STUN_URLS }, { urls: ICE_CONFIG.TURN_URLS }]);
  });
});
