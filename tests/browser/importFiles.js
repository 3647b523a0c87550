/** `files` is a path, or the text of each file by its name. */
export async function chooseFiles(app, files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose files')]);
  const asPayload = ([name, text]) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
  await chooser.setFiles(typeof files === 'string' ? files : Object.entries(files).map(asPayload));
}
