import writeWorkbook from 'write-excel-file/node';

/** Sends lines of text, or bytes. The answer's members come with its status. */
export async function upload(person, kind, file, options = {}, headers = {}) {
  const { status, body } = await person.request(
    'POST',
    `/api/imports/${kind}?${new URLSearchParams(options)}`,
    Array.isArray(file) ? file.join('\n') : file,
    { 'content-type': 'text/csv', ...headers },
  );
  return { ...body, status };
}

export const faultsIn = ({ errors }) =>
  errors.map(({ row, column, message }) => `${row} ${column}: ${message}`);

/** A collection's records by one of their members. */
export const recordsBy = async (member, person, collection) =>
  Object.fromEntries((await person.list(`/api/${collection}`)).map((one) => [one[member], one]));

export const workbookOf = (sheets) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy hh:mm',
    })),
  ).toBuffer();
