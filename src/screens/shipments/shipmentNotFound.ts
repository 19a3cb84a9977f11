export const SHIPMENT_NOT_FOUND = {
  title: 'This shipment is no longer available',
  message: 'It may belong to a site that you no longer have access to.',
};
