import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Address, ProductSummary } from 'wislet-client/types';
import type { CropRegion } from '../domain/cropRegion';
import type { PhotoOptions } from '../services/PhotoPicker';

/** What a guest was trying to do. Welcome says it. */
export type SignInReason =
  | 'cart'
  | 'wishlist'
  | 'follow'
  | 'notifications'
  | 'assistant'
  | 'size'
  | 'post'
  | 'request'
  | 'orders'
  | 'addresses'
  | 'sell'
  | 'support';

export type TabParamList = {
  Home: undefined;
  /** Home's search bar sets intent. */
  Search: { intent?: 'text' | 'photo' } | undefined;
  Wishlist: undefined;
  Social: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Welcome: { reason: SignInReason } | undefined;
  /** preview is the card's data, shown while the product loads. Body profile sets opensSizeSheet on its way back. */
  ProductDetail: { productId: string; preview?: ProductSummary; opensSizeSheet?: boolean };
  ProductPhotos: { imageUrls: string[]; initialIndex: number };
  PhotoCrop: { photoUri: string; fullSizeUri?: string; region?: CropRegion };
  PhotoSearch: { photoUri: string };
  Store: { storeId: string };
  Stores: undefined;
  Deals: undefined;
  Category: { categoryId: string };
  Reviews: { productId: string };
  ReviewForm: { productId: string; photoUri?: string };
  Coupon: { couponId: string };
  Requests: undefined;
  NewRequest: { note?: string; photoUri?: string };
  Collection: { collectionId: string };
  Cart: undefined;
  Checkout: undefined;
  /** isRecovered is set when the order was found after its response was lost. */
  OrderConfirmation: { orderId: string; isRecovered?: boolean };
  Orders: undefined;
  OrderDetail: { orderId: string };
  Invoice: { orderId: string };
  NewReturn: { orderId: string; photoUri?: string };
  Return: { returnId: string };
  Notifications: undefined;
  Addresses: undefined;
  AddressForm: { address?: Address; isForCheckout?: boolean };
  BodyProfile: { productId?: string } | undefined;
  Post: { postId: string };
  ChooseProduct: undefined;
  CreatePost: { productId: string; photoUri?: string };
  Shopper: { shopperId: string };
  BlockedShoppers: undefined;
  SellWithUs: { photoUri?: string } | undefined;
  MyStore: undefined;
  StoreDetails: { photoUri?: string } | undefined;
  SellerProducts: undefined;
  ProductForm: { productId?: string; photoUri?: string } | undefined;
  SellerOrders: undefined;
  SellerEarnings: undefined;
  Tickets: undefined;
  NewTicket: {
    orderId?: string;
    productId?: string;
    question?: string;
    photoUri?: string;
    draft?: { message: string; photoUris: string[] };
  };
  Ticket: { ticketId: string; photoUri?: string };
  SignInDetails: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

/** A screen that accepts a photoUri parameter. */
export interface PhotoDestination {
  name:
    | 'PhotoCrop'
    | 'CreatePost'
    | 'SellWithUs'
    | 'NewTicket'
    | 'Ticket'
    | 'NewReturn'
    | 'ProductForm'
    | 'StoreDetails'
    | 'ReviewForm'
    | 'NewRequest';
  options?: PhotoOptions;
  params?: object;
}
