// scripts/native/check-bindings.sh runs this from the repository root, against the real engine.

import uniffi.plainleaf_ffi.JobListener
import uniffi.plainleaf_ffi.cancelJob
import uniffi.plainleaf_ffi.runJob
import java.io.File
import java.util.concurrent.CompletableFuture
import java.util.concurrent.ConcurrentLinkedQueue
import java.util.concurrent.TimeUnit
import kotlin.io.path.createTempDirectory

private val THREE_PAGE_PDF = File("test/fixtures/headings.pdf")
private const val TIMEOUT_SECONDS = 60L

private fun extractPdf(jobId: String, file: File, handleEvent: (String) -> Unit = {}): String {
  val listener = object : JobListener {
    override fun onEvent(eventJson: String) = handleEvent(eventJson)
  }
  return runJob(jobId, """{"type":"extractPdf","path":"${file.absolutePath}"}""", listener)
}

private fun runTest(title: String, isPassing: () -> Boolean) {
  check(isPassing()) { "Failed: $title" }
  println("ok - $title")
}

fun main() {
  runTest("extracts a PDF") { "## " in extractPdf("extract", THREE_PAGE_PDF) }

  runTest("sends one event per page") {
    val events = ConcurrentLinkedQueue<String>()
    extractPdf("events", THREE_PAGE_PDF) { events.add(it) }
    events.size == 3
  }

  runTest("opens a path outside the Basic Multilingual Plane") {
    val file = THREE_PAGE_PDF.copyTo(createTempDirectory().resolve("Sözleşme 𠮷.pdf").toFile())
    val response = extractPdf("path", file)
    file.parentFile.deleteRecursively()
    "## " in response
  }

  runTest("responds to a corrupt file with an error code") {
    extractPdf("corrupt", File("test/fixtures/corrupt.pdf")) == """{"errorCode":"CORRUPT"}"""
  }

  runTest("cancels a job that has not started") {
    cancelJob("cancel")
    extractPdf("cancel", THREE_PAGE_PDF) == """{"errorCode":"CANCELLED"}"""
  }

  runTest("runs a job while another is blocked in its listener") {
    val firstEvent = CompletableFuture<Unit>()
    val secondResponse = CompletableFuture<String>()
    val firstResponse = CompletableFuture.supplyAsync {
      extractPdf("first", THREE_PAGE_PDF) { if (firstEvent.complete(Unit)) secondResponse.join() }
    }
    firstEvent.get(TIMEOUT_SECONDS, TimeUnit.SECONDS)
    secondResponse.completeAsync { extractPdf("second", THREE_PAGE_PDF) }
    firstResponse.get(TIMEOUT_SECONDS, TimeUnit.SECONDS) == secondResponse.get()
  }
}
