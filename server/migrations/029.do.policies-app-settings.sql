ALTER TABLE settings ADD COLUMN business_email TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN min_app_version TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN app_store_url TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN play_store_url TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN app_identifier TEXT NOT NULL DEFAULT 'app.wislet.shop';
ALTER TABLE settings ADD COLUMN apple_team_id TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN android_fingerprints TEXT NOT NULL DEFAULT '';

-- An edit adds a version, so that the terms that an account accepted stay readable.
CREATE TABLE policy_versions (
  name TEXT NOT NULL CONSTRAINT name_check CHECK (name IN ('privacy', 'terms', 'returns', 'contact')),
  version INTEGER NOT NULL,
  published_at TEXT NOT NULL,
  text_en TEXT NOT NULL,
  text_ar TEXT NOT NULL,
  PRIMARY KEY (name, version)
) STRICT;

CREATE TABLE terms_acceptances (
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  version INTEGER NOT NULL,
  accepted_at TEXT NOT NULL,
  PRIMARY KEY (user_id, version)
) STRICT, WITHOUT ROWID;

INSERT INTO policy_versions VALUES ('privacy', 1, strftime('%Y-%m-%dT%H:%M:%fZ'),
'You can browse Wislet without an account. We do not sell your data, show other companies'' ads, or follow you across other apps and sites. We never ask for a card number.

# What we keep
- Your account: your name, your phone number or email, and your language. A password is stored only as a hash.
- Your addresses, orders, returns and refunds, and our team''s notes about them.
- Your cart, your wishlist, the stores and shoppers you follow, and the last 100 products you viewed.
- Your height, weight and measurements, if you use Find my size.
- What you send us: posts, comments, likes, reports, photos, questions to Ask AI, support messages and seller applications.
- A random identifier for each phone you sign in on.

# Why we use it
- To confirm, deliver and invoice your orders, and to tell you how they are going.
- To suggest products and sizes, and to send you offers, which you can turn off in Profile.
- To stop fake orders and abuse. We count the deliveries refused at a phone number, and keep a scrambled form of your IP address for a day.

# Who sees it
- Anyone who uses the app, with or without an account, sees your name, posts and comments, and how many people you follow and are followed by.
- Our team sees your account, orders and messages. A courier gets your name, address, phone and the amount to collect.
- The companies that host our server and carry our SMS and email handle data for us.
- A question to Ask AI may go to the provider of our language model, without your name or contact details.
- If the app crashes, it may send our crash-reporting provider a technical report with your phone''s model, and nothing that you typed.

# Photos
We use your camera or a photo only when you choose to. We remove the location from every photo you upload. A photo that you search with is not stored.

# Deleting your data
Delete your account in the app, under Profile, or on this site. Your personal data is erased within 30 days, backups included. We keep orders, invoices and payment records without your name, phone or street address. If we have blocked a phone number for abuse, we keep a scrambled form of it.

To get a copy of your data or to correct it, contact us.',
'يمكنك تصفّح وصلت بلا حساب. لا نبيع بياناتك، ولا نعرض إعلانات لشركات أخرى، ولا نتتبّعك في تطبيقات ومواقع أخرى. ولا نطلب منك رقم بطاقة أبداً.

# ما الذي نحفظه
- حسابك: اسمك، ورقم هاتفك أو بريدك الإلكتروني، ولغتك. نحفظ كلمة السر بصيغة مشفّرة لا يمكن قراءتها.
- عناوينك وطلباتك ومرتجعاتك والمبالغ المستردة، وملاحظات فريقنا عليها.
- سلّتك ومفضلتك، والمتاجر والمتسوّقين الذين تتابعهم، وآخر 100 منتج شاهدته.
- طولك ووزنك وقياساتك، إذا استعملت «اعرف مقاسك».
- ما ترسله إلينا: المنشورات والتعليقات والإعجابات والبلاغات والصور، وأسئلتك للمساعد، ورسائل الدعم، وطلبات البيع معنا.
- معرّفاً عشوائياً لكل هاتف تسجّل الدخول منه.

# لماذا نستعمله
- لنؤكّد طلباتك ونوصلها ونصدر فواتيرها، ونخبرك أين أصبحت.
- لنقترح عليك منتجات ومقاسات، ونرسل لك عروضاً يمكنك إيقافها من صفحة حسابك.
- لنمنع الطلبات الوهمية وإساءة الاستعمال. نحصي الطلبات المرفوضة على كل رقم هاتف، ونحفظ عنوان الإنترنت الخاص بك بصيغة مموّهة ليوم واحد.

# من يطّلع عليه
- يرى كل من يستخدم التطبيق، بحساب أو من دونه، اسمك ومنشوراتك وتعليقاتك، وعدد من تتابعهم ومن يتابعونك.
- يرى فريقنا حسابك وطلباتك ورسائلك. ويحصل عامل التوصيل على اسمك وعنوانك وهاتفك والمبلغ المطلوب.
- تعالج البياناتِ لحسابنا الشركاتُ التي تستضيف خادمنا وتنقل رسائلنا النصية وبريدنا.
- قد يُرسَل سؤالك للمساعد إلى مزوّد النموذج اللغوي، بلا اسمك أو بيانات الاتصال بك.
- إذا تعطّل التطبيق فقد يرسل إلى مزوّد خدمة تقارير الأعطال تقريراً تقنياً فيه طراز هاتفك، وليس فيه شيء مما كتبته.

# الصور
لا نستعمل الكاميرا أو صورك إلا حين تختار ذلك. نزيل الموقع من كل صورة ترفعها، ولا نحفظ الصورة التي تبحث بها.

# حذف بياناتك
احذف حسابك من صفحة حسابك في التطبيق، أو من هذا الموقع. نمحو بياناتك الشخصية خلال 30 يوماً، ومنها النسخ الاحتياطية. نحتفظ بالطلبات والفواتير وسجلات الدفع بلا اسمك أو هاتفك أو عنوانك التفصيلي. وإذا كنا قد حظرنا رقم هاتف بسبب إساءة الاستعمال، نحتفظ به بصيغة مموّهة.

لتحصل على نسخة من بياناتك أو لتصحيحها، اتصل بنا.');

INSERT INTO policy_versions VALUES ('terms', 1, strftime('%Y-%m-%dT%H:%M:%fZ'),
'Wislet sells products from stores in Lebanon and abroad, and delivers them in Lebanon. You accept these terms when you sign in or place an order.

# Your account
Give us a phone number and an address where we can reach you. Keep your password and sign-in codes to yourself: we never ask for them, and we never ask you to send money in advance.

# Prices and payment
- Prices are in US dollars, and include customs and tax. Checkout shows the delivery charge and the total before you order.
- You pay cash at the door. Checkout shows any part that you pay in Lebanese pounds.
- You never pay more than the total that you agreed to.

# Orders
- We call you to confirm an order, and may cancel one that we cannot confirm.
- You can cancel in the app until we confirm the order. After that, ask Support.
- Arrival dates are estimates. We tell you when one changes.
- If an item is unavailable, we cancel it and lower your total. If it is late, we may deliver the rest first, at no extra cost.
- If nobody takes the order we try again, up to three attempts in all.
- We limit the value of open orders, and may refuse orders from a phone number that has refused deliveries.

# Returns
Our Returns page says what you can return, and how.

# What you publish
- Your posts, photos and comments stay yours. You allow us to show them in Wislet until you delete them.
- We do not tolerate abuse, hate, sexual content, scams, spam, other people''s private details, or posing as someone else.
- Text with a link, a phone number or certain words waits for our review before others see it.
- You can report content and block shoppers. We remove what breaks these terms, and may suspend the account behind it.

# Ask AI and Find my size
Both are automatic and can be wrong. Check the product''s details, or ask Support, before you rely on them.

# Changes
We may change these terms. An order stays under the terms of the day you placed it. You can delete your account at any time. Lebanese law applies, and nothing here limits your rights under it.',
'يبيع وصلت منتجات من متاجر في لبنان والخارج، ويوصلها داخل لبنان. أنت توافق على هذه الشروط حين تسجّل دخولك أو ترسل طلباً.

# حسابك
أعطنا رقم هاتف وعنواناً نجدك عليهما. لا تشارك كلمة السر أو رموز الدخول مع أحد: نحن لا نطلبها منك أبداً، ولا نطلب منك تحويل أي مبلغ مسبقاً.

# الأسعار والدفع
- الأسعار بالدولار الأميركي، وتشمل الجمارك والضريبة. ترى كلفة التوصيل والمجموع قبل أن ترسل الطلب.
- تدفع نقداً عند الاستلام. وترى عند إتمام الطلب الجزء الذي تدفعه بالليرة اللبنانية، إن وُجد.
- لن تدفع أكثر من المجموع الذي وافقت عليه.

# الطلبات
- نتصل بك لتأكيد الطلب، وقد نلغي الطلب الذي لا نتمكّن من تأكيده.
- يمكنك إلغاء الطلب من التطبيق قبل أن نؤكّده. بعد ذلك راسل فريق الدعم.
- مواعيد الوصول تقديرية، ونخبرك إذا تغيّرت.
- إذا لم يتوفّر غرض نلغيه ونخفّض المجموع. وإذا تأخّر فقد نوصل الباقي أولاً، بلا كلفة إضافية.
- إذا لم نجد من يستلم الطلب نحاول مجدداً، حتى ثلاث محاولات.
- نضع حداً لقيمة الطلبات الجارية، وقد نرفض الطلبات من رقم هاتف سبق أن رفض الاستلام.

# الإرجاع
تجد في صفحة الإرجاع ما يمكنك إرجاعه وطريقة ذلك.

# ما تنشره
- منشوراتك وصورك وتعليقاتك ملكك، وتسمح لنا بعرضها في وصلت إلى أن تحذفها.
- لا نتسامح مع الإساءة أو الكراهية أو المحتوى الجنسي أو الاحتيال أو الإزعاج، ولا مع نشر بيانات الآخرين أو انتحال صفتهم.
- النص الذي فيه رابط أو رقم هاتف أو كلمات معيّنة ينتظر مراجعتنا قبل أن يراه الآخرون.
- يمكنك الإبلاغ عن المحتوى وحظر المتسوّقين. نحذف ما يخالف هذه الشروط، وقد نوقف حساب صاحبه.

# «اسأل المساعد» و«اعرف مقاسك»
كلاهما آلي وقد يخطئ. راجِع تفاصيل المنتج أو اسأل فريق الدعم قبل أن تعتمد عليهما.

# التعديلات
قد نعدّل هذه الشروط، ويبقى كل طلب خاضعاً لشروط يوم إرساله. يمكنك حذف حسابك متى شئت. يُطبَّق القانون اللبناني، ولا شيء هنا يحدّ من حقوقك بموجبه.');

INSERT INTO policy_versions VALUES ('returns', 1, strftime('%Y-%m-%dT%H:%M:%fZ'),
'Wrong size, damaged, not what you ordered, or you changed your mind? You can ask to return or exchange an item within the period shown above. An order keeps the policy of the day you placed it.

# How to ask
Open the order in the app and choose Return or exchange. Pick the items and the reason, and add photos if something is damaged. You see the refund before you send the request. We review it, then arrange to collect the items.

# Refunds
- You get back what you paid for the items, in cash, or through Whish or OMT.
- We also refund delivery when a whole order comes back because it was damaged or wrong.
- The app has a credit note for each refund.

# Exchanges
You can take another size or colour of the same product, if it is in stock and costs no more. We deliver it for free. If it is cheaper, we do not refund the difference.',
'المقاس غير مناسب، أو الغرض متضرر، أو ليس ما طلبته، أو غيّرت رأيك؟ يمكنك أن تطلب إرجاعه أو تبديله ضمن المهلة المذكورة أعلاه. يبقى كل طلب خاضعاً لسياسة يوم إرساله.

# كيف تطلب الإرجاع
افتح الطلب في التطبيق واختر «إرجاع أو تبديل». حدّد الأغراض والسبب، وأضف صوراً إذا كان هناك ضرر. ترى المبلغ الذي تستردّه قبل إرسال الطلب. نراجع طلبك ثم نتفق معك على استلام الأغراض.

# استرداد المبلغ
- نعيد لك ما دفعته ثمناً للأغراض، نقداً أو عبر Whish أو OMT.
- نعيد كلفة التوصيل أيضاً إذا أُرجع الطلب كله لأنه متضرر أو غير ما طلبت.
- تجد في التطبيق إشعاراً دائناً بكل مبلغ مسترد.

# التبديل
يمكنك أن تأخذ مقاساً أو لوناً آخر من المنتج نفسه، إذا كان متوفّراً ولا يزيد سعره. نوصله إليك مجاناً. وإذا كان أرخص فلا نعيد الفرق.');

INSERT INTO policy_versions VALUES ('contact', 1, strftime('%Y-%m-%dT%H:%M:%fZ'),
'The quickest way to reach us is Support, under Profile in the app. For a question about an order, open the order and choose Get help.

We answer in Arabic or English. We never ask for your password or a sign-in code, or for money in advance.',
'أسرع طريقة للتواصل معنا هي الدعم، من صفحة حسابك في التطبيق. وإذا كان سؤالك عن طلب، افتح الطلب واختر «مساعدة».

نجيبك بالعربية أو بالإنكليزية. لا نطلب منك أبداً كلمة السر أو رمز الدخول، ولا أي مبلغ مسبقاً.');
