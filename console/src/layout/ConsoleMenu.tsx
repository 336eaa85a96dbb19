import {
  AccountBalanceWalletOutlined,
  AssignmentReturnOutlined,
  BarChartOutlined,
  CampaignOutlined,
  CategoryOutlined,
  ChecklistOutlined,
  ConfirmationNumberOutlined,
  FactCheckOutlined,
  FlagOutlined,
  GroupOutlined,
  HandshakeOutlined,
  HistoryOutlined,
  Inventory2Outlined,
  LocalShippingOutlined,
  PaymentsOutlined,
  PersonRemoveOutlined,
  PolicyOutlined,
  ReceiptLongOutlined,
  SellOutlined,
  SettingsOutlined,
  SpaceDashboardOutlined,
  StorefrontOutlined,
  SupportOutlined,
  SyncProblemOutlined,
  TravelExploreOutlined,
  UploadFileOutlined,
} from '@mui/icons-material';
import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Menu, useSidebarState } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';
import { useDashboardQuery } from '../api/queries';
import { StatusChip } from '../components/StatusChip';

const MENU_STYLES = {
  paddingBlock: 1,
  '& .MuiMenuItem-root': { paddingBlock: '3px', fontSize: 14 },
  '& .MuiListItemIcon-root svg': { fontSize: 20 },
  '& .MuiChip-root': { height: 20 },
  '& .RaMenuItemLink-active': {
    backgroundColor: 'primary.light',
    borderRadius: '0 12px 12px 0',
    fontWeight: 'bold',
    '& *:not(.MuiChip-root, .MuiChip-label)': { color: 'primary.main' },
  },
};

interface MenuEntryProps {
  to: string;
  label: string;
  icon: ReactElement;
  waitingCount?: number;
}

function MenuEntry({ to, label, icon, waitingCount = 0 }: MenuEntryProps): ReactElement {
  return (
    <Menu.Item to={to} leftIcon={icon} primaryText={label}>
      <Stack component="span" direction="row" sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
        {label}
        {waitingCount > 0 && <StatusChip label={formatNumber(waitingCount)} tone="error" />}
      </Stack>
    </Menu.Item>
  );
}

function MenuHeading({ label }: { label: string }): ReactElement {
  const [isSidebarOpen] = useSidebarState();

  return (
    <Typography
      component="li"
      role="presentation"
      variant="caption"
      sx={{ padding: '10px 16px 0', fontWeight: 'bold', visibility: isSidebarOpen ? 'visible' : 'hidden' }}
    >
      {label}
    </Typography>
  );
}

/** Account deletions and Failed jobs are listed only while they hold something. */
export function ConsoleMenu(): ReactElement {
  const { data: dashboard } = useDashboardQuery();
  const placedOrders = dashboard?.openOrders.find(({ status }) => status === 'placed');
  const { pendingDeletionCount = 0, failedJobCount = 0 } = dashboard ?? {};

  return (
    <Menu sx={MENU_STYLES}>
      <MenuEntry to="/" label="Dashboard" icon={<SpaceDashboardOutlined />} />
      <MenuHeading label="Sales" />
      <MenuEntry
        to="/orders"
        label="Orders"
        icon={<ReceiptLongOutlined />}
        waitingCount={placedOrders?.orderCount}
      />
      <MenuEntry to="/purchase-list" label="Purchase list" icon={<ChecklistOutlined />} />
      <MenuEntry
        to="/pickup-list"
        label="Pickup list"
        icon={<Inventory2Outlined />}
        waitingCount={dashboard?.readyPickupCount}
      />
      <MenuEntry
        to="/returns"
        label="Returns"
        icon={<AssignmentReturnOutlined />}
        waitingCount={dashboard?.requestedReturnCount}
      />
      <MenuEntry to="/couriers" label="Couriers and cash" icon={<PaymentsOutlined />} />
      <MenuEntry to="/sales-report" label="Sales report" icon={<BarChartOutlined />} />
      <MenuHeading label="Catalogue" />
      <MenuEntry to="/products" label="Products" icon={<SellOutlined />} />
      <MenuEntry to="/catalog-imports" label="Imports" icon={<UploadFileOutlined />} />
      <MenuEntry to="/stores" label="Stores" icon={<StorefrontOutlined />} />
      <MenuEntry to="/categories" label="Categories" icon={<CategoryOutlined />} />
      <MenuHeading label="Community" />
      <MenuEntry to="/shoppers" label="Shoppers" icon={<GroupOutlined />} />
      <MenuEntry
        to="/tickets"
        label="Support"
        icon={<SupportOutlined />}
        waitingCount={dashboard?.openTicketCount}
      />
      <MenuEntry
        to="/product-requests"
        label="Product requests"
        icon={<TravelExploreOutlined />}
        waitingCount={dashboard?.openProductRequestCount}
      />
      <MenuEntry
        to="/moderation"
        label="Moderation"
        icon={<FlagOutlined />}
        waitingCount={dashboard?.moderationCaseCount}
      />
      <MenuEntry to="/broadcasts" label="Offers and updates" icon={<CampaignOutlined />} />
      <MenuEntry to="/coupons" label="Coupons" icon={<ConfirmationNumberOutlined />} />
      {pendingDeletionCount > 0 && (
        <MenuEntry to="/pending-deletions" label="Account deletions" icon={<PersonRemoveOutlined />} />
      )}
      <MenuHeading label="Sellers" />
      <MenuEntry
        to="/seller-applications"
        label="Seller applications"
        icon={<HandshakeOutlined />}
        waitingCount={dashboard?.activeApplicationCount}
      />
      <MenuEntry
        to="/product-submissions"
        label="Seller products"
        icon={<FactCheckOutlined />}
        waitingCount={dashboard?.productSubmissionCount}
      />
      <MenuEntry to="/payouts" label="Payouts" icon={<AccountBalanceWalletOutlined />} />
      <MenuHeading label="Shop" />
      <MenuEntry to="/delivery-rates" label="Delivery rates" icon={<LocalShippingOutlined />} />
      <MenuEntry to="/policies" label="Public pages" icon={<PolicyOutlined />} />
      <MenuEntry to="/settings" label="Settings" icon={<SettingsOutlined />} />
      <MenuEntry to="/audit-entries" label="Audit log" icon={<HistoryOutlined />} />
      {failedJobCount > 0 && (
        <MenuEntry
          to="/failed-jobs"
          label="Failed jobs"
          icon={<SyncProblemOutlined />}
          waitingCount={failedJobCount}
        />
      )}
    </Menu>
  );
}
