-- Only the draft changes. A version that an operator has published is theirs to update.
UPDATE policy_versions SET
  text_en = replace(text_en, '# Photos', '# Reviews, requests, coupons and selling
- Anyone can see your reviews, with your name and their photos. Only our team sees the products that you request.
- When you use a coupon, we keep a scrambled form of the delivery phone number so that it is used once, even after you delete your account.
- If you sell with us, we keep your store''s pickup address, phone and payouts. Sellers never see who ordered.

# Photos'),
  text_ar = replace(text_ar, '# الصور', '# التقييمات وطلبات المنتجات والقسائم والبيع
- يرى الجميع تقييماتك مع اسمك وصورها. ولا يرى المنتجات التي تطلب تأمينها إلا فريقنا.
- حين تستخدم قسيمة نحفظ رقم هاتف التوصيل بصيغة مموّهة كي لا تُستخدم إلا مرة واحدة، حتى بعد حذف حسابك.
- إذا كنت تبيع معنا نحفظ عنوان الاستلام من متجرك وهاتفه ودفعاته. ولا يرى البائعون أبداً من طلب.

# الصور')
WHERE name = 'privacy' AND version = 1;
