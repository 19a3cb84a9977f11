export const SHIPMENT_NOT_FOUND = {
  title: 'Shipment not found',
  message: 'It may belong to a site that you no longer have access to.',
};
