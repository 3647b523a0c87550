import android.app.Activity
import android.os.Bundle
import android.text.Html
import android.widget.ScrollView
import android.widget.TextView

/** What Health Connect's privacy-policy link opens. */
class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val gutter = (20 * resources.displayMetrics.density).toInt()

    val policy = TextView(this)
    policy.setTextAppearance(android.R.style.TextAppearance_DeviceDefault_Medium)
    policy.setPadding(gutter, gutter, gutter, gutter)
    policy.text = Html.fromHtml(getString(R.string.privacy_policy), Html.FROM_HTML_MODE_LEGACY)

    val page = ScrollView(this)
    page.fitsSystemWindows = true
    page.addView(policy)
    setContentView(page)
  }
}
