import { API_ERROR_STATUSES, emailCodeRequestSchema, emailCodeSchema } from '@sunsill/core';
import express, { type ErrorRequestHandler, Router } from 'express';
import { z } from 'zod';

import type { AppDependencies } from '../app/dependencies';
import { logRequestError } from '../app/logger';
import { limitSignInRequests } from '../auth/auth.routes';
import { redeemEmailCode, sendEmailCode } from '../auth/emailCode.service';
import { convertToApiError } from '../http/errorHandler';
import { parseInput } from '../http/requestBody';
import { deleteAccount, findAccountIdByEmail } from './account.service';
import {
  DELETION_CONFIRM_PATH,
  DELETION_PAGE_PATH,
  renderCodeForm,
  renderDeletedPage,
  renderEmailForm,
  renderNoAccountPage,
} from './deletionPage.view';

const challengeSchema = z.object({ challengeId: z.uuid() });
const confirmationSchema = challengeSchema.extend({ code: emailCodeSchema });

/** Shows the code form again while its code can still be redeemed, and otherwise the first form. */
const handlePageError: ErrorRequestHandler = (error, request, response, _next) => {
  const apiError = convertToApiError(error);
  const { code } = apiError;
  const challengeId = challengeSchema.safeParse(request.body).data?.challengeId;
  const canRetry = challengeId && code !== 'code_expired' && code !== 'too_many_attempts';
  logRequestError(response, apiError);
  response
    .status(API_ERROR_STATUSES[code])
    .send(canRetry ? renderCodeForm(challengeId, code) : renderEmailForm(code));
};

/** The web page for deleting an account without the app, which Google Play requires. */
export function createDeletionPageRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const limitRequests = limitSignInRequests(dependencies);
  const parseForm = express.urlencoded({ limit: '4kb' });

  router.get(DELETION_PAGE_PATH, (_request, response) => {
    response.send(renderEmailForm());
  });

  router.post(DELETION_PAGE_PATH, limitRequests, parseForm, async (request, response) => {
    const { email } = parseInput(emailCodeRequestSchema, request.body);
    response.send(renderCodeForm(await sendEmailCode(dependencies, 'deleteAccount', email)));
  });

  router.post(DELETION_CONFIRM_PATH, limitRequests, parseForm, async (request, response) => {
    const confirmation = parseInput(confirmationSchema, request.body);
    const email = await redeemEmailCode(dependencies, 'deleteAccount', confirmation);
    const accountId = await findAccountIdByEmail(dependencies.dataSource, email);
    const result = accountId ? await deleteAccount(dependencies, accountId) : null;
    response.send(result ? renderDeletedPage(result) : renderNoAccountPage());
  });

  return router.use(DELETION_PAGE_PATH, handlePageError);
}
