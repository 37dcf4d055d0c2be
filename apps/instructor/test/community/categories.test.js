import openApiDocument from "../../../../server/openapi.json";
import locale from "../../locales/en/community.json";

test("the app's categories are those of the API contract", () => {
  const { parameters } = openApiDocument.paths["/api/v1/community/posts"].get;
  const { schema } = parameters.find(({ name }) => name === "category");

  expect(Object.keys(locale.categories)).toEqual(schema.enum);
});
