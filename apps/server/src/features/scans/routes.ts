import {parseBadgeCode, scanApi, type Verdict} from '@badge/contract';
import {SCAN_CONNECTIONS} from '../../database/database';
import {bearerTokenHash} from '../../http/caller';
import type {Routes} from '../../http/router';
import {createBatcher} from './batcher';
import type {ScanRequest} from './queries';
import {serializeVerdict} from './serialize';
import {listShift} from './shift';
import {verifyScans} from './verify';

export const scanRoutes: Routes = (router, services) => {
  const verify = createBatcher<ScanRequest, Verdict>({
    lanes: SCAN_CONNECTIONS,
    batchSize: 128,
    queueSize: 2000,
    keysOf: ({code, scanId}) => [code?.badgeId, scanId].filter(key => key !== undefined),
    run: requests => verifyScans(services, requests),
  });

  router.answerCheckingCaller(scanApi.scan, async ({request, reply, body}) => {
    const verdict = await verify({tokenHash: bearerTokenHash(request.headers.authorization), code: parseBadgeCode(body.code), scanId: body.scanId});
    reply.type('application/json; charset=utf-8').serializer(serializeVerdict);
    return verdict;
  });

  router.answer(scanApi.shift, ({caller, query}) => listShift(services, caller, query));
};
