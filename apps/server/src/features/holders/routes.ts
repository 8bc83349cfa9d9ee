import {holderApi} from '@badge/contract';
import {notFound} from '../../errors/refusal';
import type {Routes} from '../../http/router';
import {inTransaction} from '../../ports/services';
import {describeHolders} from './queries';
import {revokeForGood, setSuspension} from './sanctions';
import {searchHolders} from './search';

export const holderRoutes: Routes = (router, services) => {
  router.answer(holderApi.search, ({caller, query}) => searchHolders(services, caller.institutionId, query));

  router.answer(holderApi.holder, async ({caller, params}) => {
    const [holder] = await describeHolders(services, caller.institutionId, [params.userId]);
    if (!holder) throw notFound('holder');
    return holder;
  });

  router.answer(holderApi.suspend, ({caller, params, body}) => inTransaction(services, tx => setSuspension(tx, caller, params.userId, body.reason)));
  router.answer(holderApi.reinstate, ({caller, params}) => inTransaction(services, tx => setSuspension(tx, caller, params.userId, null)));
  router.answer(holderApi.revoke, ({caller, params, body}) => inTransaction(services, tx => revokeForGood(tx, caller, params.userId, body.reason)));
};
