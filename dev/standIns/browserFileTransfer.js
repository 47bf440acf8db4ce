async function downloadFile({ fileName, mimeType, base64 }) {
  const bytes = Uint8Array.from(atob(base64), character =>
    character.charCodeAt(0),
  );
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

function readBase64(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

function pickFile() {
  return new Promise(resolve => {
    const input = document.getElementById('file-input');
    input.value = '';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve(
        file
          ? { byteCount: file.size, readBase64: () => readBase64(file) }
          : null,
      );
    };
    input.click();
  });
}

export const browserFileTransfer = {
  shareFile: downloadFile,
  saveFile: downloadFile,
  pickFile,
  // A download leaves no cached copy to remove.
  clearExports: async () => {},
};
