import assert from "node:assert/strict";
import Papa from "papaparse";
import { createClassWithStudent } from "../support/analyticsFactories.js";
import { sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

export async function createGradebookFixture(
  t,
  classOverrides,
  studentOverrides,
) {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createClassWithStudent(
    app,
    classOverrides,
    {
      externalId: "0041872",
      name: "Diallo, Amara",
      email: "amara@example.edu",
      username: "adiallo",
      ...studentOverrides,
    },
  );

  async function exportCsv(query = "") {
    const response = await sendRequest(
      app,
      owner,
      `GET /classes/${classRecord.id}/gradebook.csv?${query}`,
    );
    assert.equal(response.statusCode, 200);
    return response.body;
  }

  return {
    app,
    owner,
    classRecord,
    student,
    exportLines: async (query) => (await exportCsv(query)).split("\r\n"),
    exportRows: async (query) =>
      Papa.parse(await exportCsv(query), { header: true }).data,
  };
}
