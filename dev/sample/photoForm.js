/** The body of `POST /media`. `content` is a Blob or bytes. */
export function photoForm(fields, content, fileName = 'photo.jpg') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content], { type: 'image/jpeg' }), fileName);
  return form;
}
