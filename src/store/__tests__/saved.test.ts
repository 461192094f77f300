import * as z from "zod/mini";
import { newInstrumentId } from "../saved";

test("new ids are version 4 UUIDs, and all differ", () => {
  const ids = Array.from({ length: 1000 }, newInstrumentId);
  expect(ids.filter((id) => !z.uuidv4().safeParse(id).success)).toEqual([]);
  expect(new Set(ids).size).toBe(1000);
});
