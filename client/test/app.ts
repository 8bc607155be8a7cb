import { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { http } from '@/api/http';
import { queryClient } from '@/api/queries';
import { useSessionState } from '@/context/session';

export const sessionOf = (role: string) => ({
  user: {
    id: 'b0000000-0000-4000-8000-000000000001',
    name: 'Inès Carré',
    email: 'ines@firm.example',
    role,
    skills: [],
    workingHours: [],
    worksInField: role === 'technician',
    language: 'en',
    active: true,
  },
  company: {
    id: 'a0000000-0000-4000-8000-000000000001',
    name: 'Ateliers Roux',
    country: 'FR',
    timeZone: 'Europe/Paris',
    language: 'en',
    requireSignature: true,
  },
  server: { sendsEmail: true, sendsTexts: true, googleMapsApiKey: null },
});

/**
 * Opens the whole app at a path. `answers` maps "GET /path" to a body, or to a function of what was
 * sent. A body with a numeric `status` is a refusal, and anything unlisted is unreachable.
 */
export function openApp(path: string, { session = null, answers = {} } = {}) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const sent = typeof config.data === 'string' ? JSON.parse(config.data) : config.params;
    calls.push({ name, sent });
    if (!(name in answers)) throw new AxiosError('Network Error');
    const data = typeof answers[name] === 'function' ? answers[name](sent) : answers[name];
    const response = {
      data,
      status: typeof data.status === 'number' ? data.status : 200,
      headers: {},
      config,
    };
    if (response.status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  useSessionState.setState({ session, expired: false, restored: true });
  renderRouter('./src/app', { initialUrl: path });
  return { calls };
}

afterEach(() => queryClient.clear());
