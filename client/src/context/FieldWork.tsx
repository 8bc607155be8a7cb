import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTracking } from '@/controllers/field/useTracking';
import { prepareForFieldWork } from '@/device/background';
import { fetchKeptQueries, openCache } from '@/offline/cache';
import { fieldKitOf } from '@/offline/fieldKit';
import { useSessionState } from './session';

const RETRY_MS = 10_000;

/** Whatever the screen: keeps the days on the device, the outbox moving and the position shared. */
export function FieldWork({ userId }: { userId: string }): null {
  const { send, daysQuery } = fieldKitOf(userId);
  const expired = useSessionState((state) => state.expired);
  const { dataUpdatedAt } = useQuery(daysQuery);
  useTracking(userId);

  useEffect(() => {
    void openCache(userId);
    // Where the device declines, the app still syncs whenever it is open.
    prepareForFieldWork().catch(() => undefined);
  }, [userId]);

  useEffect(() => {
    if (dataUpdatedAt) void fetchKeptQueries(userId);
  }, [userId, dataUpdatedAt]);

  useEffect(() => {
    void send();
    const timer = setInterval(send, RETRY_MS);
    const stops = [focusManager.subscribe(send), onlineManager.subscribe(send)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [send, expired]);

  return null;
}
