module.exports = {
  backsoon: {
    input: {
      target: './server/openapi.yaml',
      filters: { mode: 'exclude', tags: ['operations', 'card'] },
    },
    output: {
      client: 'zod',
      target: './src/api/generated/schemas.js',
      fileExtension: '.js',
      override: {
        zod: {
          dateTimeOptions: { offset: true },
          generate: { body: true, response: false, param: false, query: false, header: false },
        },
      },
    },
  },
};
