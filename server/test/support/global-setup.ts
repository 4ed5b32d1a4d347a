export async function setup() {
  await import('../../dev/database/check.js');
}
