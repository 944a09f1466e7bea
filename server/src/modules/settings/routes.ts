import {defineRoute} from '../../http/defineRoute';
import {changeBankHolidays} from './bankHolidays';
import {
  clockDefaultsUpdateSchema,
  detailsSchema,
  holidayChangeResultSchema,
  holidayChangeSchema,
} from './schemas';
import {updateClockDefaults, updateDetails} from './service';

export const settingsRoutes = [
  defineRoute({
    operationId: 'updateDetails',
    summary: 'Set the name, contact details and duty phone of your organisation',
    method: 'put',
    path: '/settings/details',
    roles: ['admin'],
    request: {body: detailsSchema},
    response: {statuses: {204: 'The details are saved'}},
    handle: ({context, principal, body}) => updateDetails(context, principal, body),
  }),
  defineRoute({
    operationId: 'updateClockDefaults',
    summary: 'Set the clock periods of new cases',
    method: 'put',
    path: '/settings/clock-defaults',
    roles: ['admin'],
    request: {body: clockDefaultsUpdateSchema},
    response: {statuses: {204: 'The defaults are saved'}},
    errors: ['confirmation_required'],
    handle: ({context, principal, body}) => updateClockDefaults(context, principal, body),
  }),
  defineRoute({
    operationId: 'changeBankHolidays',
    summary: 'Add or remove bank holidays, and recompute open milestones',
    method: 'patch',
    path: '/settings/bank-holidays',
    roles: ['admin'],
    request: {body: holidayChangeSchema},
    response: {statuses: {200: 'The effect of the change'}, schema: holidayChangeResultSchema},
    errors: ['confirmation_required'],
    handle: ({context, principal, body}) => changeBankHolidays(context, principal, body),
  }),
];
