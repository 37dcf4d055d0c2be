import neostandard from "neostandard";

export default [
  ...neostandard({ noStyle: true, noJsx: true }),
  ...neostandard({ noStyle: true, noJsx: true, env: ["browser"] }).map(
    (config) => ({ ...config, files: ["public/**/*.js"] }),
  ),
  {
    files: ["src/**", "scripts/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "\\.\\./(apps|packages|dev|test|bench)/",
              message:
                "Production server code imports only server/src and its dependencies.",
            },
          ],
        },
      ],
    },
  },
];
