import { loadAssignable, planAssignments, planWithdrawal } from "@cooperative-erp/domain";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

export const listAssignable = (ctx, { actor, block }) => loadAssignable(readView(ctx, { blockId: block.id, actor }));

/** Carries out all that `plan(tx)` gives under the shared rules, or none of it. */
const carryOut = (ctx, { actor, block }, plan) =>
  writeRecords(ctx, { blockId: block.id, actor }, async (tx) => {
    const writes = await plan(tx);
    for (const { table, row, remove } of writes) await (remove ? tx.discard(table, remove) : tx.save(table, row));
    const count = (table) => writes.filter((write) => write.table === table).length;
    return { assignments: count("assignments"), tasks: count("tasks") };
  });

export const assign = (ctx, scope, request) =>
  carryOut(ctx, scope, (tx) => planAssignments(tx.view, request, tx.today));

export const withdraw = (ctx, scope, request) => carryOut(ctx, scope, (tx) => planWithdrawal(tx.view, request));
