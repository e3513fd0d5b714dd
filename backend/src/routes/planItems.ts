import {
  idSchema,
  ITEM_FIELDS_SCHEMAS,
  ITEM_KINDS,
  ITEM_SCHEMAS,
  type ItemCreate,
  type ItemKind,
  type ItemOf,
  type ItemPatch,
} from '@chagok/contract';
import { z } from 'zod';
import type { JsonText } from '../database/JsonText';
import type { Api } from '../http/Api';
import type { Caller } from '../services/Context';
import { changePayment } from '../services/paidSums';
import { createItem, deleteItem, listItems, updateItem } from '../services/planItems';
import { write, type Write } from '../services/write';
import { planParams } from './plans';
import { noContent, sendPlanList, sendWritten, written } from './replies';

const params = planParams.extend({ itemId: idSchema });

function routesOf(api: Api, kind: ItemKind): void {
  const { context } = api;
  const { db } = context;
  const path = `/plans/:id/${kind}s`;
  const fields: z.ZodObject = ITEM_FIELDS_SCHEMAS[kind];
  const record = ITEM_SCHEMAS[kind];

  const change = (
    caller: Caller,
    item: { planId: string; id: string },
    apply: (tx: Write) => Promise<void>,
  ): Promise<void> =>
    write(context, caller, (tx) =>
      kind === 'payment' ? changePayment(tx, item, () => apply(tx)) : apply(tx),
    );

  api.get(
    path,
    {
      schema: {
        summary: `List a plan's ${kind}s`,
        params: planParams,
        response: { 200: z.array(record) },
      },
    },
    ({ params: { id } }, reply) =>
      sendPlanList<JsonText<ItemOf[ItemKind]>>(reply, id, (db, selection, page) =>
        listItems(db, kind, selection, page),
      ),
  );

  api.post(
    path,
    {
      schema: {
        summary: `Add a ${kind}`,
        params: planParams,
        body: fields.extend({ id: idSchema }),
        response: written(201, record),
      },
    },
    async ({ caller, params: { id: planId }, body }, reply) => {
      const item = body as ItemCreate<ItemKind>;
      await change(caller, { planId, id: item.id }, (tx) => createItem(tx, { kind, planId }, item));
      const own = { userId: caller.userId, id: item.id };
      return sendWritten(reply, 201, await listItems(db, kind, own));
    },
  );

  api.patch(
    `${path}/:itemId`,
    {
      schema: {
        summary: `Change some fields of a ${kind}`,
        params,
        body: fields.partial(),
        response: written(200, record),
      },
    },
    async ({ caller, params: { id: planId, itemId: id }, body }, reply) => {
      const patch = body as ItemPatch<ItemKind>;
      await change(caller, { planId, id }, (tx) => updateItem(tx, { kind, planId }, id, patch));
      return sendWritten(reply, 200, await listItems(db, kind, { userId: caller.userId, id }));
    },
  );

  api.delete(
    `${path}/:itemId`,
    { schema: { summary: `Delete a ${kind}`, params, response: { 204: noContent } } },
    async ({ caller, params: { id: planId, itemId: id } }, reply) => {
      await change(caller, { planId, id }, (tx) => deleteItem(tx, { kind, planId }, id));
      return reply.code(204).send();
    },
  );
}

export async function planItemRoutes(api: Api): Promise<void> {
  for (const kind of ITEM_KINDS) routesOf(api, kind);
}
