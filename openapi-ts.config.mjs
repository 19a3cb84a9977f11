export default {
  input: './server/openapi.json',
  output: 'src/services/generated',
  plugins: ['@hey-api/typescript', { name: 'zod', dates: { offset: true } }],
};
