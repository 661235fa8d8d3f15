import { availableChannelsSchema, DISPATCH_CHANNELS } from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { DISPATCH_CONFIG } from '../auth/routeRoles';
import type { AppDependencies } from '../dependencies';
import { ASSIGNMENT_JOB, sendAssignmentFallback } from './assignmentJob';
import { deliverMessage, MESSAGE_JOB } from './messageJob';
import type { DeliveryDependencies } from './sendDelivery';

type Dependencies = DeliveryDependencies & Pick<AppDependencies, 'database' | 'jobQueue'>;

/** Delivers messages. They are written and read through sync. */
export const messageRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  const { jobQueue, smsGateway } = dependencies;

  await jobQueue.registerHandler(MESSAGE_JOB, ({ messageId }, { isLastAttempt }) =>
    deliverMessage(dependencies, messageId, isLastAttempt),
  );
  await jobQueue.registerHandler(ASSIGNMENT_JOB, (assignment) =>
    sendAssignmentFallback(dependencies, assignment),
  );

  app.get(
    '/messages/channels',
    {
      config: DISPATCH_CONFIG,
      schema: {
        summary: 'List the channels by which this server can send a message',
        response: { 200: availableChannelsSchema },
      },
    },
    () => ({ channels: DISPATCH_CHANNELS.filter((channel) => channel !== 'sms' || smsGateway) }),
  );
};
