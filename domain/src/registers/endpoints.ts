import { z } from 'zod';
import { endpoint, nothing } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { intervention } from '../interventions/intervention';
import {
  calibration,
  instrument,
  newInstrument,
  newQualification,
  newVehicle,
  qualification,
  vehicle,
} from './entries';

const permission = 'manageRegisters';

export const qualificationEndpoints = {
  list: endpoint('get', '/welder-qualifications', {
    summary: 'List welder qualifications, most urgent first',
    permission,
    input: paging,
    output: pageOf(qualification),
  }),
  read: endpoint('get', '/welder-qualifications/:id', {
    summary: 'Read a welder qualification',
    permission,
    input: byId,
    output: qualification,
  }),
  create: endpoint('post', '/welder-qualifications', {
    summary: 'Add a welder qualification',
    permission,
    input: newQualification,
    output: qualification,
  }),
  update: endpoint('patch', '/welder-qualifications/:id', {
    summary: 'Change a welder qualification',
    permission,
    input: newQualification.partial().extend({ id }),
    output: qualification,
  }),
  remove: endpoint('delete', '/welder-qualifications/:id', {
    summary: 'Remove a welder qualification',
    permission,
    input: byId,
    output: nothing,
  }),
};

export const instrumentEndpoints = {
  list: endpoint('get', '/instruments', {
    summary: 'List instruments, most urgent first',
    permission,
    input: paging,
    output: pageOf(instrument),
  }),
  read: endpoint('get', '/instruments/:id', {
    summary: 'Read an instrument',
    permission,
    input: byId,
    output: instrument,
  }),
  create: endpoint('post', '/instruments', {
    summary: 'Add an instrument',
    permission,
    input: newInstrument,
    output: instrument,
  }),
  update: endpoint('patch', '/instruments/:id', {
    summary: 'Change or retire an instrument; a later `lastCalibration` adds a calibration',
    permission,
    input: newInstrument.partial().extend({ id }),
    output: instrument,
  }),
  calibrations: endpoint('get', '/instruments/:id/calibrations', {
    summary: 'List an instrument’s calibrations, newest first',
    permission,
    input: paging.extend({ id }),
    output: pageOf(calibration),
  }),
  jobs: endpoint('get', '/instruments/:id/interventions', {
    summary: 'List the jobs that used an instrument, newest first',
    permission,
    input: paging.extend({ id }),
    output: pageOf(intervention),
  }),
};

export const vehicleEndpoints = {
  list: endpoint('get', '/vehicles', {
    summary: 'List vehicles, most urgent first',
    permission,
    input: paging,
    output: pageOf(vehicle),
  }),
  read: endpoint('get', '/vehicles/:id', {
    summary: 'Read a vehicle',
    permission,
    input: byId,
    output: vehicle,
  }),
  create: endpoint('post', '/vehicles', {
    summary: 'Add a vehicle',
    permission,
    input: newVehicle,
    output: vehicle,
  }),
  update: endpoint('patch', '/vehicles/:id', {
    summary: 'Change a vehicle',
    permission,
    input: newVehicle.partial().extend({ id }),
    output: vehicle,
  }),
  remove: endpoint('delete', '/vehicles/:id', {
    summary: 'Remove a vehicle',
    permission,
    input: byId,
    output: nothing,
  }),
};

export const countDueEntries = endpoint('get', '/registers/due', {
  summary: 'Count the entries that are expired or nearly so',
  permission,
  input: nothing,
  output: z.object({ count: z.number() }),
});
