import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  bin,
  openCart,
  optic,
  publishCart,
  submitCart,
  TEAMMATE_EDIT,
} from '../../../dev/testing/cartScenarios';
import {
  createCartAllocation,
  createProduct,
  createSite,
  createStorageUnit,
} from '../../../dev/testing/factories';

const QUANTITY_LABEL = 'Quantity of Optic in B-01';
const drawer = createStorageUnit({ unitCode: 'D-02' });
const cable = createProduct({ name: 'Cable', partNumber: 'CAT6-2M', moq: 10 });
const CABLE_BELOW_MOQ = {
  products: [optic, cable],
  storageUnits: [bin, drawer],
  cartAllocations: [
    createCartAllocation(cable, bin, { quantity: 4 }),
    createCartAllocation(cable, drawer, { quantity: 3 }),
    createCartAllocation(optic, bin),
  ],
};

const getQuantityField = () => screen.getByLabelText(QUANTITY_LABEL);
const getSubmitButton = () => screen.getByLabelText('Submit order');

describe('editing', () => {
  it('leads from an empty cart to the catalog', async () => {
    const { user } = await openCart({ cartAllocations: [] });

    await user.press(screen.getByText('Browse the catalog'));

    expect(await screen.findByText('Optic')).toBeOnTheScreen();
  });

  it('sends a stepper tap to the server', async () => {
    const { user, records } = await openCart();

    await user.press(screen.getByLabelText(`Increase ${QUANTITY_LABEL}`));

    await waitFor(() => expect(records.cartAllocations).toMatchObject([{ quantity: 11 }]));
  });

  it('marks an offline edit as not sent, also after a restart', async () => {
    const app = await openCart();
    app.device.setOnline(false);
    await app.user.press(screen.getByLabelText(`Increase ${QUANTITY_LABEL}`));
    await screen.findByText('Not sent');

    await app.restart();
    await app.openTab('Cart');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(getQuantityField()).toHaveDisplayValue('11');
  });

  it('restores a removed line with Undo', async () => {
    const { user } = await openCart();
    await user.press(screen.getByLabelText('Remove Optic'));
    await screen.findByText('The cart is empty');

    await user.press(await screen.findByText('Undo'));

    expect(await screen.findByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('10');
  });

  it('renders no other line of 300 when a stepper is tapped', async () => {
    const products = Array.from({ length: 299 }, (_, index) =>
      createProduct({ name: `Rail ${index + 1}` }),
    );
    const { user } = await openCart({
      products: [optic, ...products],
      cartAllocations: [optic, ...products].map(product => createCartAllocation(product, bin)),
    });
    // A component that renders again passes a new props object to its host elements.
    const getOtherRowProps = () => screen.getByLabelText('Quantity of Rail 1 in B-01').props;
    const propsBeforeTap = getOtherRowProps();

    await user.press(screen.getByLabelText(`Increase ${QUANTITY_LABEL}`));

    await screen.findAllByText('$30,010.00');
    expect(getOtherRowProps()).toBe(propsBeforeTap);
  });
});

describe('a product with many units', () => {
  const storageUnits = Array.from({ length: 15 }, (_, index) =>
    createStorageUnit({ unitCode: `U-${index + 1}` }),
  );
  const cartAllocations = storageUnits.map(unit => createCartAllocation(optic, unit));
  const getQuantityFields = () => screen.getAllByLabelText(/^Quantity of Optic/);

  it('lists the first ten', async () => {
    await openCart({ storageUnits, cartAllocations });

    expect(getQuantityFields()).toHaveLength(10);
  });

  it('counts the hidden units in its quantity', async () => {
    await openCart({ storageUnits, cartAllocations });

    expect(screen.getByText('Qty 150')).toBeOnTheScreen();
  });

  it('lists the others on request', async () => {
    const { user } = await openCart({ storageUnits, cartAllocations });

    await user.press(screen.getByLabelText('Show more units (5)'));

    expect(getQuantityFields()).toHaveLength(15);
  });

  it('keeps a typed quantity when a teammate adds a unit above it', async () => {
    const app = await openCart({ storageUnits: [bin, ...storageUnits], cartAllocations });
    const getTenthField = () => screen.getByLabelText('Quantity of Optic in U-10');
    fireEvent(getTenthField(), 'focus');
    fireEvent.changeText(getTenthField(), '7');

    await publishCart(app, [createCartAllocation(optic, bin, TEAMMATE_EDIT)]);

    await screen.findByLabelText(QUANTITY_LABEL);
    expect(getTenthField()).toHaveDisplayValue('7');
  });
});

describe("a teammate's edit", () => {
  const teammateAllocation = createCartAllocation(optic, bin, { ...TEAMMATE_EDIT, quantity: 25 });

  it('appears with their initials', async () => {
    const app = await openCart();

    await publishCart(app, [teammateAllocation]);

    expect(await screen.findByText('LO')).toBeOnTheScreen();
    expect(getQuantityField()).toHaveDisplayValue('25');
  });

  it('is announced', async () => {
    const app = await openCart();

    await publishCart(app, [teammateAllocation]);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Luis Ortega changed Optic in B-01 to 25',
      ),
    );
  });

  it('becomes a conflict if it arrives while the field is being typed in', async () => {
    const app = await openCart();
    fireEvent(getQuantityField(), 'focus');
    fireEvent.changeText(getQuantityField(), '7');
    await publishCart(app, [teammateAllocation]);
    await screen.findByText('LO');

    fireEvent(getQuantityField(), 'blur');

    expect(await screen.findByText('1 conflict')).toBeOnTheScreen();
    expect(getQuantityField()).toHaveDisplayValue('7');
  });
});

describe('an unfinished line', () => {
  it('disables Submit and names the MOQ', async () => {
    await openCart(CABLE_BELOW_MOQ);

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText('CAT6-2M is below its MOQ of 10')).toBeOnTheScreen();
  });

  it('is topped up to its MOQ in one tap', async () => {
    const { user } = await openCart(CABLE_BELOW_MOQ);

    await user.press(screen.getByText('Top up to 10'));

    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  });

  it('is left out when the ready lines are ordered', async () => {
    const { user, server } = await openCart(CABLE_BELOW_MOQ);

    await user.press(screen.getByText('Order the rest'));
    await user.press(await screen.findByText('Place order · $100.00'));

    await waitFor(() =>
      expect(server.getRequests('submitOrder')[0]?.body.allocations).toMatchObject([
        { productId: optic.id },
      ]),
    );
  });

  it('can be removed if its product left the catalog', async () => {
    const { user } = await openCart({ products: [{ ...optic, deleted: true }] });

    await user.press(screen.getByText('Remove'));

    expect(await screen.findByText('The cart is empty')).toBeOnTheScreen();
  });

  it('moves the quantity of a removed unit to another one', async () => {
    const { user } = await openCart({ storageUnits: [{ ...bin, deleted: true }, drawer] });

    await user.press(screen.getByText('Change unit'));
    await user.press(await screen.findByText('Building A'));
    await user.press(await screen.findByText('Cage 1'));
    await user.press(await screen.findByText('D-02'));

    expect(await screen.findByLabelText('Quantity of Optic in D-02')).toHaveDisplayValue('10');
    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('submitting', () => {
  it('warns about a total above the blanket PO and still allows the order', async () => {
    const site = createSite({ blanketPoRemaining: '100', taxRate: '10', freightFee: '15' });
    const { user } = await openCart({ sites: [site] });

    await user.press(getSubmitButton());

    expect(await screen.findByText('$25.00 over the blanket PO')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place order · $125.00')).toBeEnabled();
  });

  it('shows an order that was placed offline as Queued', async () => {
    const app = await openCart();
    app.device.setOnline(false);

    await submitCart(app);

    expect(await screen.findByRole('button', { name: 'New order' })).toHaveTextContent(/Queued/);
  });
});
