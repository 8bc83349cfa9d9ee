import {reviewApi} from '@badge/contract';
import type {Routes} from '../../http/router';
import {approveCase, rejectCase} from './decisions';
import {decidePortrait, listPortraits} from './portraits';
import {listCases} from './queue';

export const reviewRoutes: Routes = (router, services) => {
  router.answer(reviewApi.cases, ({caller, query}) => listCases(services, caller.institutionId, query));
  router.answer(reviewApi.approve, ({caller, params, body}) => approveCase(services, caller, params.userId, body ?? {}));
  router.answer(reviewApi.reject, ({caller, params, body}) => rejectCase(services, caller, params.userId, body));

  router.answer(reviewApi.portraits, ({caller, query}) => listPortraits(services, caller.institutionId, query));
  router.answer(reviewApi.approvePortrait, ({caller, params}) => decidePortrait(services, caller, params.id, true));
  router.answer(reviewApi.rejectPortrait, ({caller, params}) => decidePortrait(services, caller, params.id, false));
};
