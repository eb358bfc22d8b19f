/** A grey gradient of 16 by 12 pixels. */
export const jpeg = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAMABABAREA/8QAFgABAQEAAAAAAAAAAAAAAAAAAAQF/8QAGRAAAQUAAAAAAAAAAAAAAAAAAAITFFFh/9oACAEBAAA/AJ4WCFhttIoNIo//2Q==',
  'base64',
);

export const addPhoto = async (person) => (await person.post('/api/photos', jpeg)).id;
