export async function chooseRow(app, name) {
  await app.row(name).click();
  await app.letGuardPass();
}

export async function openEditor(app, name, records) {
  await app.open(records);
  await app.tap('Deck');
  await chooseRow(app, name);
  await app.tap('Edit');
}
