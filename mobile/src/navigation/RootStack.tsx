import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { BodyProfileScreen } from '../screens/bodyProfile/BodyProfileScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { OrderConfirmationScreen } from '../screens/checkout/OrderConfirmationScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { CouponScreen } from '../screens/offers/CouponScreen';
import { CategoryScreen, DealsScreen } from '../screens/offers/productListScreens';
import { InvoiceScreen } from '../screens/orders/InvoiceScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ProductDetailScreen } from '../screens/product/ProductDetailScreen';
import { ProductPhotosScreen } from '../screens/product/ProductPhotosScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { NewReturnScreen } from '../screens/returns/NewReturnScreen';
import { ReturnScreen } from '../screens/returns/ReturnScreen';
import { ReviewFormScreen } from '../screens/reviews/ReviewFormScreen';
import { ReviewsScreen } from '../screens/reviews/ReviewsScreen';
import { PhotoCropScreen } from '../screens/search/PhotoCropScreen';
import { PhotoSearchScreen } from '../screens/search/PhotoSearchScreen';
import { SellWithUsScreen } from '../screens/sell/SellWithUsScreen';
import { SellerEarningsScreen } from '../screens/seller/earnings/SellerEarningsScreen';
import { MyStoreScreen } from '../screens/seller/MyStoreScreen';
import { SellerOrdersScreen } from '../screens/seller/orders/SellerOrdersScreen';
import { ProductFormScreen } from '../screens/seller/products/ProductFormScreen';
import { SellerProductsScreen } from '../screens/seller/products/SellerProductsScreen';
import { StoreDetailsScreen } from '../screens/seller/StoreDetailsScreen';
import { SignInDetailsScreen } from '../screens/signInDetails/SignInDetailsScreen';
import { BlockedShoppersScreen } from '../screens/social/BlockedShoppersScreen';
import { ChooseProductScreen } from '../screens/social/ChooseProductScreen';
import { CreatePostScreen } from '../screens/social/CreatePostScreen';
import { PostScreen } from '../screens/social/PostScreen';
import { ShopperScreen } from '../screens/social/ShopperScreen';
import { StoreScreen } from '../screens/stores/StoreScreen';
import { StoresScreen } from '../screens/stores/StoresScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { TicketScreen } from '../screens/support/TicketScreen';
import { TicketsScreen } from '../screens/support/TicketsScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { CollectionScreen } from '../screens/wishlist/CollectionScreen';
import { SignInGate } from './SignInGate';
import { TabNavigator } from './TabNavigator';
import { targetSourceScreen } from './targetSourceScreen';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      UNSTABLE_router={targetSourceScreen}
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Welcome"
        component={WelcomeScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      {/* With getId, opening another record pushes a new screen instead of reusing the current one and its state. */}
      <Stack.Screen
        name="ProductDetail"
        component={ProductDetailScreen}
        getId={({ params }) => params.productId}
      />
      <Stack.Screen name="ProductPhotos" component={ProductPhotosScreen} options={{ animation: 'fade' }} />
      {/* The swipe back on iOS would capture a drag of the crop frame's nearest edge. */}
      <Stack.Screen name="PhotoCrop" component={PhotoCropScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="PhotoSearch" component={PhotoSearchScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="Stores" component={StoresScreen} />
      <Stack.Screen name="Deals" component={DealsScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Group
        screenLayout={({ route, children }) => <SignInGate routeName={route.name}>{children}</SignInGate>}
      >
        <Stack.Screen name="Collection" component={CollectionScreen} />
        <Stack.Screen name="Cart" component={CartScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
        <Stack.Screen name="Orders" component={OrdersScreen} />
        <Stack.Screen
          name="OrderDetail"
          component={OrderDetailScreen}
          getId={({ params }) => params.orderId}
        />
        <Stack.Screen name="Invoice" component={InvoiceScreen} />
        <Stack.Screen name="NewReturn" component={NewReturnScreen} />
        <Stack.Screen name="Return" component={ReturnScreen} getId={({ params }) => params.returnId} />
        <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
        <Stack.Screen name="Coupon" component={CouponScreen} />
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="NewRequest" component={NewRequestScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Addresses" component={AddressesScreen} />
        <Stack.Screen name="AddressForm" component={AddressFormScreen} />
        <Stack.Screen name="BodyProfile" component={BodyProfileScreen} />
        <Stack.Screen name="Post" component={PostScreen} getId={({ params }) => params.postId} />
        <Stack.Screen name="Shopper" component={ShopperScreen} />
        <Stack.Screen name="ChooseProduct" component={ChooseProductScreen} />
        <Stack.Screen name="CreatePost" component={CreatePostScreen} />
        <Stack.Screen name="BlockedShoppers" component={BlockedShoppersScreen} />
        <Stack.Screen name="SellWithUs" component={SellWithUsScreen} />
        <Stack.Screen name="MyStore" component={MyStoreScreen} />
        <Stack.Screen name="StoreDetails" component={StoreDetailsScreen} />
        <Stack.Screen name="SellerProducts" component={SellerProductsScreen} />
        <Stack.Screen name="ProductForm" component={ProductFormScreen} />
        <Stack.Screen name="SellerOrders" component={SellerOrdersScreen} />
        <Stack.Screen name="SellerEarnings" component={SellerEarningsScreen} />
        <Stack.Screen name="Tickets" component={TicketsScreen} />
        <Stack.Screen name="NewTicket" component={NewTicketScreen} />
        <Stack.Screen name="Ticket" component={TicketScreen} getId={({ params }) => params.ticketId} />
        <Stack.Screen name="SignInDetails" component={SignInDetailsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
