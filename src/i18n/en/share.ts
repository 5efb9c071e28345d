export const share = {
  codeLabel: 'Code %{characters}',
  qrLabel: 'QR code of the link',
};
