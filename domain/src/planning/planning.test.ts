import { describe, expect, test } from 'vitest';
import { addMinutes, atTime } from '../time/calendar';
import { judgeBooking } from './booking';
import { displacedBy, shiftedBy } from './displacement';
import { nextFreeSlots } from './freeSlots';
import { inLanes } from './lanes';
import { suggestTechnicians } from './suggestions';

const zone = 'Europe/Paris';
const at = (time, day = '2027-01-08') => atTime(day, time, zone);
const site = { lat: 48.86, lng: 2.37 };
const north = (km) => ({ lat: site.lat + km / 111.195, lng: site.lng });
const workingHours = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '08:00', end: '18:00' }));

const person = (id, km, rest = {}) => ({
  id,
  name: id,
  active: true,
  skills: ['plumbing', 'welding'],
  homeLat: north(km).lat,
  homeLng: site.lng,
  weldsUntil: null,
  workingHours,
  ...rest,
});
const job = (technicianId, time, durationMin, rest = {}) => ({
  id: time,
  title: 'Tap',
  status: 'scheduled',
  priority: 'normal',
  technicianId,
  plannedStart: at(time),
  durationMin,
  ...rest,
});
const need = (rest = {}) => ({
  plannedStart: at('11:00'),
  durationMin: 60,
  requiredSkills: ['plumbing'],
  priority: 'normal',
  ...rest,
});
const situation = (rest = {}) => ({
  crew: [person('far', 10), person('near', 2)],
  jobs: [],
  absences: [],
  breaks: [],
  now: at('10:40'),
  zone,
  ...rest,
});
const offered = (wanted, plan, positions = []) =>
  suggestTechnicians(wanted, site, plan, positions).offered.map((offer) => offer.person.id);

describe('suggestions', () => {
  test('rank by straight-line distance, and people with no position come last', () => {
    const crew = [person('lost', 0, { homeLat: null }), person('far', 10), person('near', 2)];
    const distances = suggestTechnicians(need(), site, situation({ crew }), []).offered.map(
      (offer) => offer.distanceKm?.toFixed(2),
    );
    expect(distances).toEqual(['2.00', '10.00', undefined]);
  });

  test.each([
    [29, ['far', 'near']],
    [31, ['near', 'far']],
  ])('with a position %i minutes old', (age, order) => {
    const fix = { userId: 'far', ...north(1), at: addMinutes(at('10:40'), -age) };
    expect(offered(need(), situation(), [fix])).toEqual(order);
  });

  test('offer someone on a normal job for an emergency alone, after the free', () => {
    const busy = situation({ jobs: [job('near', '10:30', 60)] });
    expect(offered(need(), busy)).toEqual(['far']);
    expect(offered(need({ priority: 'emergency' }), busy)).toEqual(['far', 'near']);
  });

  test('count no time for a completed job, and all of it for one that overruns', () => {
    expect(
      offered(need(), situation({ jobs: [job('near', '11:00', 60, { status: 'completed' })] })),
    ).toContain('near');
    const overrunning = situation({
      now: at('11:00'),
      jobs: [job('near', '08:00', 60, { status: 'in_progress' })],
    });
    expect(offered(need(), overrunning)).toEqual(['far']);
  });

  test('hold someone who began early now and over the planned slot, but not in between', () => {
    const early = situation({ jobs: [job('near', '16:00', 60, { status: 'in_progress' })] });
    const free = (time) => offered(need({ plannedStart: at(time) }), early).includes('near');
    expect(['11:00', '13:00', '16:30'].map(free)).toEqual([false, true, false]);
    expect(judgeBooking('near', need({ durationMin: 480 }), early).warnings).toHaveLength(1);
  });

  test('judge a welding qualification on the day of the job', () => {
    const crew = [
      person('lapsed', 1, { weldsUntil: '2027-01-10' }),
      person('valid', 5, { weldsUntil: '2027-01-11' }),
      person('never', 2),
    ];
    expect(
      offered(
        need({ requiredSkills: ['welding'], plannedStart: at('09:00', '2027-01-11') }),
        situation({ crew }),
      ),
    ).toEqual(['valid']);
  });
});

describe('a booking', () => {
  const refusal = (start, now, plannedStart) =>
    judgeBooking(
      'near',
      need({ plannedStart }),
      situation({ now, breaks: [{ userId: 'near', start, end: null }] }),
    ).refusal?.code;

  test('is refused until 60 minutes into an open break, or 15 minutes from now', () => {
    expect(refusal(at('10:30'), at('10:40'), at('11:15'))).toBe('on_break');
    expect(refusal(at('10:30'), at('10:40'), at('11:30'))).toBeUndefined();
    expect(refusal(at('10:30'), at('12:00'), at('12:10'))).toBe('on_break');
    expect(refusal(at('10:30'), at('12:00'), at('12:15'))).toBeUndefined();
  });

  test('ignores a break left open yesterday', () => {
    expect(refusal(at('17:00', '2027-01-07'), at('10:40'), at('10:45'))).toBeUndefined();
  });

  test('warns of a missing skill, an absence and an emergency over work in progress', () => {
    const plan = situation({
      jobs: [job('near', '10:30', 60, { status: 'in_progress' })],
      absences: [{ userId: 'near', start: at('11:30'), end: at('18:00') }],
    });
    const verdict = judgeBooking(
      'near',
      need({ priority: 'emergency', requiredSkills: ['gas'] }),
      plan,
    );
    expect(verdict.refusal).toBeNull();
    expect(verdict.warnings.map(({ code }) => code)).toEqual([
      'missing_skill',
      'absent',
      'emergency_over_job_in_progress',
    ]);
  });
});

test('the next free slot fits a gap, or waits for Monday', () => {
  const jobs = [job('near', '10:00', 130), job('near', '13:00', 60), job('far', '10:00', 450)];
  const slots = nextFreeSlots(need(), situation({ jobs })).map((slot) => [
    slot.person.id,
    slot.plannedStart,
  ]);
  expect(slots).toEqual([
    ['near', at('14:00')],
    ['far', at('08:00', '2027-01-11')],
  ]);
});

test('an emergency pushes back the jobs that it reaches, and no others', () => {
  const jobs = [
    job('near', '09:00', 60),
    job('near', '11:30', 60),
    job('near', '12:30', 30),
    job('near', '16:00', 60),
  ];
  expect(displacedBy(need(), 'near', jobs).map(({ id }) => id)).toEqual(['11:30']);
  expect(shiftedBy(need(), 'near', jobs).map(({ plannedStart }) => plannedStart)).toEqual([
    at('12:00'),
    at('13:00'),
  ]);
});

test('overlapping blocks share a column, and a lone one has it whole', () => {
  const placed = inLanes([
    { from: 0, to: 90 },
    { from: 30, to: 60 },
    { from: 60, to: 120 },
    { from: 120, to: 150 },
  ]);
  expect(placed.map(({ lane, lanes }) => `${lane}/${lanes}`)).toEqual(['0/2', '1/2', '1/2', '0/1']);
});
